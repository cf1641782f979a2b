import { StyleSheet, View } from 'react-native';
import { colors, COLUMN_WIDTH } from '../theme';

/** Keeps the app a readable width on tablets and in wide browser windows. */
export function Column({ children }) {
  return (
    <View style={styles.window}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.tint },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
});
