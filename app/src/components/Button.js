import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, space } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { tone: 'onPrimary', box: { backgroundColor: colors.primary } },
  tonal: { tone: 'primary', box: { backgroundColor: colors.fill } },
  outline: { tone: 'primary', box: { borderWidth: 1, borderColor: colors.border } },
  text: { tone: 'primary', box: { paddingHorizontal: space.md } },
  danger: { tone: 'error', box: { paddingHorizontal: space.md } },
};

/** The label wraps, where Paper's button would cut it short with large text. */
export function Button({ kind = 'primary', icon, busy, disabled, style, children, ...props }) {
  const { tone, box } = KINDS[kind];
  return (
    <Touchable
      {...props}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, box, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <Text tone={tone} weight="medium" center style={styles.label}>
        {children}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
  },
  label: { flexShrink: 1 },
});
