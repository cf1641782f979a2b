import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A tag to read. For one to tap, use Chip. */
export function Pill({ color = colors.fill, tone = 'text', icon, children }) {
  return (
    <View style={[styles.pill, { backgroundColor: color }]}>
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="small" weight="medium" tone={tone} style={styles.words}>
        {children}
      </Text>
    </View>
  );
}

/** Lays Pills or Chips out in wrapping lines. */
export function Wrap({ style, ...props }) {
  return <View {...props} style={[styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.lg,
  },
  words: { flexShrink: 1 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
