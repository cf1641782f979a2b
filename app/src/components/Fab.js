import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../theme';
import { Button } from './Button';

/** Room to leave under a list so that its last row scrolls clear of the button. */
export const FAB_CLEARANCE = 88;

export function Fab({ icon = 'add', style, ...props }) {
  return <Button kind="tonal" icon={icon} style={[styles.fab, style]} {...props} />;
}

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    minHeight: 56,
    borderRadius: radius.lg,
    backgroundColor: colors.fill,
    boxShadow: '0 2px 8px rgba(24, 100, 171, 0.3)',
  },
});
