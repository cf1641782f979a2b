import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The whole row is the switch; a platform switch alone is under 44 points high. */
export function SwitchRow({ label, hint, value, onChange }) {
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text weight="medium">{label}</Text>
        {hint ? (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.knob} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1, gap: 2 },
  track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: colors.border },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  knob: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.page },
});
