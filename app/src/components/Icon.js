import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { colors } from '../theme';

/** Write `name` as a whole string: the web build keeps only the glyphs named in the source. */
export function Icon({ name, size = 24, tone = 'text', color = colors[tone], style }) {
  return <MaterialIcons aria-hidden name={name} size={size} color={color} style={style} />;
}
