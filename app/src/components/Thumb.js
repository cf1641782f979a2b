import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../theme';
import { Icon } from './Icon';

export const THUMB_SIZE = 50;

/** The square that leads a Row: an icon, or any picture as its child. */
export function Thumb({ icon, size = THUMB_SIZE, color = colors.fill, round, children }) {
  return (
    <View
      style={[
        styles.thumb,
        { width: size, height: size, backgroundColor: color },
        round && styles.round,
      ]}
    >
      {children ?? <Icon name={icon} size={Math.round(size * 0.48)} tone="primary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  thumb: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sm,
  },
  round: { borderRadius: radius.round },
});
