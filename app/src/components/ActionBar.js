import { StyleSheet, View } from 'react-native';
import { colors, space } from '../theme';

/** Holds a screen's main action under its scrolling content, in reach of the thumb. */
export function ActionBar({ children }) {
  return <View style={styles.bar}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.page,
  },
});
