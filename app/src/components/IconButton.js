import { StyleSheet } from 'react-native';
import { colors, radius } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, tone = 'text', size, filled, style, ...props }) {
  return (
    <Touchable {...props} style={[styles.button, filled && styles.filled, style]}>
      <Icon name={icon} size={size} tone={filled ? 'primary' : tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.round },
  filled: { backgroundColor: colors.fill },
});
