import { useId } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { isDoubleTap } from '../device/doubleTap';
import { TOUCH_SIZE } from '../theme';

let last = { control: null, tap: {} };

/** The second half of a double tap must not press what the first half put under the finger. */
function takesTap(control, tap = {}) {
  if (control !== last.control && isDoubleTap(last.tap, tap)) return false;
  last = { control, tap };
  return true;
}

// In a browser, Pressable answers the space bar only as a button.
function pressOnSpace(event) {
  if (event.key !== ' ') return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}
const TAKES_SPACE = ['checkbox', 'radio', 'switch', 'tab'];

/** The base of every control: big enough for a thumb, and it shows the press. */
export function Touchable({ label, role = 'button', disabled, onPress, style, ...props }) {
  const control = useId();
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onKeyDown={Platform.OS === 'web' && TAKES_SPACE.includes(role) ? pressOnSpace : undefined}
      onPress={(event) => takesTap(control, event?.nativeEvent) && onPress?.(event)}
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
