import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../theme';
import { Icon } from './Icon';
import { Wrap } from './Pill';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A checkbox when `selected` is given, otherwise a button. `color` fills it as a tag. */
export function Chip({ selected, color, icon, trailingIcon, children, ...props }) {
  const isToggle = selected !== undefined;
  const fill = color ?? (selected ? colors.fill : undefined);
  const tone = selected && !color ? 'primary' : 'text';
  const leadingIcon = selected ? 'check' : icon;
  return (
    <Touchable
      role={isToggle ? 'checkbox' : 'button'}
      aria-checked={selected}
      style={styles.target}
      {...props}
    >
      <View style={[styles.chip, fill && { backgroundColor: fill, borderColor: fill }]}>
        {leadingIcon && <Icon name={leadingIcon} size={18} tone={tone} />}
        <Text variant="small" weight="medium" tone={tone} style={styles.words}>
          {children}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={18} tone={tone} />}
      </View>
    </Touchable>
  );
}

/** One of `options`, each `{value, label}`. With `clearable`, tapping the chosen one gives null. */
export function Choice({ label, options, value, onChange, clearable }) {
  return (
    <Wrap role="radiogroup" aria-label={label} style={styles.choice}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          selected={option.value === value}
          onPress={() => onChange(clearable && option.value === value ? null : option.value)}
        >
          {option.label}
        </Chip>
      ))}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  words: { flexShrink: 1 },
  choice: { rowGap: 0 },
});
