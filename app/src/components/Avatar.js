import { tagColors } from '../theme';
import { Text } from './Text';
import { Thumb, THUMB_SIZE } from './Thumb';

const PALETTE = Object.values(tagColors);

export function Avatar({ name, size = THUMB_SIZE }) {
  const letters = [...name];
  const color =
    PALETTE[letters.reduce((sum, letter) => sum + letter.codePointAt(0), 0) % PALETTE.length];
  return (
    <Thumb round size={size} color={color}>
      <Text
        aria-hidden
        weight="bold"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.56 }}
      >
        {letters[0]?.toUpperCase()}
      </Text>
    </Thumb>
  );
}
