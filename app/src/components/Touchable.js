import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../theme';

/** The base of every control: big enough for a thumb, and it shows the press. */
export function Touchable({ label, role = 'button', disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
