import { Linking, StyleSheet } from 'react-native';
import { colors, space } from '../../theme';
import { toastError } from '../Overlays';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** The credit that the licence of the cafés' data asks for; with `words` and `url`, another's. */
export function MapCredit({
  words = '© OpenStreetMap contributors',
  url = 'https://www.openstreetmap.org/copyright',
  onMap,
  style,
}) {
  return (
    <Touchable
      role="link"
      onPress={() => Linking.openURL(url).catch(toastError)}
      style={[onMap && styles.atTheFoot, style]}
    >
      <Text
        variant="caption"
        tone="muted"
        maxFontSizeMultiplier={1.2}
        style={onMap && styles.smallPrint}
      >
        {words}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  atTheFoot: { justifyContent: 'flex-end' },
  smallPrint: { fontSize: 10, paddingHorizontal: space.xs, backgroundColor: colors.surface },
});
