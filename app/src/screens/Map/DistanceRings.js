import { StyleSheet, View } from 'react-native';
import { distanceText } from '@coffee-guide/domain/shops/distance';
import { metresPerPoint, offsetOf } from '@coffee-guide/domain/shops/mercator';
import { Text } from '../../components/Text';
import { colors, radius, space } from '../../theme';

const RING_METRES = [10_000, 5000, 3000, 2000, 1000, 500, 200, 100, 50, 20];
const SMALLEST_RING = 44;
const LARGEST_RING = 1600;
const LABEL_WIDTH = 80;

/** The rings worth drawing at this zoom, widest first, as `{metres, points, x, y}` from the view's middle. */
export function ringsOf(centre, camera) {
  const scale = metresPerPoint({ lat: centre.lat, zoom: camera.zoom });
  const offset = offsetOf(centre, camera);
  return RING_METRES.map((metres) => ({ metres, points: metres / scale, ...offset })).filter(
    ({ points }) => points >= SMALLEST_RING && points <= LARGEST_RING,
  );
}

export function DistanceRings({ centre, camera, size }) {
  const rings = ringsOf(centre, camera);
  if (rings.length === 0) return null;
  const [x, y] = [rings[0].x + size.width / 2, rings[0].y + size.height / 2];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      {rings.map(({ metres, points }) => (
        <View
          key={metres}
          style={[
            styles.ring,
            {
              left: x - points,
              top: y - points,
              width: 2 * points,
              height: 2 * points,
              borderRadius: points,
            },
          ]}
        />
      ))}
      <View style={[styles.axis, { left: x - 0.5, width: 1, height: size.height }]} />
      <View style={[styles.axis, { top: y - 0.5, height: 1, width: size.width }]} />
      {rings.map(({ metres, points }) => (
        <View
          key={metres}
          style={[styles.label, { left: x - LABEL_WIDTH / 2, top: y - points - space.sm }]}
        >
          <Text variant="caption" tone="primary" maxFontSizeMultiplier={1.2} style={styles.words}>
            {distanceText(metres)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { pointerEvents: 'none' },
  ring: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: `${colors.accent}66`,
    backgroundColor: `${colors.accent}0F`,
  },
  axis: { position: 'absolute', backgroundColor: `${colors.accent}33` },
  label: { position: 'absolute', width: LABEL_WIDTH, alignItems: 'center' },
  words: {
    paddingHorizontal: 6,
    borderRadius: radius.sm,
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
});
