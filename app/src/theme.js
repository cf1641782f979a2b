import { Platform } from 'react-native';

export const colors = {
  page: '#FFFFFF',
  surface: '#F8F9FA',
  line: '#E5EAF0',
  border: '#7D858D',
  text: '#303030',
  muted: '#5F666D',
  primary: '#1864AB',
  onPrimary: '#FFFFFF',
  accent: '#4DABF7',
  fill: '#D0EBFF',
  tint: '#EAF3F9',
  star: '#D97706',
  success: '#1E7033',
  successFill: '#E3F6E7',
  warning: '#7A4B00',
  warningFill: '#FFF3CD',
  error: '#C22525',
  errorFill: '#FFEDEE',
  scrim: 'rgba(0, 0, 0, 0.4)',
};

// Each keeps a contrast of 4.5 under `colors.text`.
export const tagColors = {
  red: '#FF8F8F',
  pink: '#F8A1C4',
  purple: '#D3A6E8',
  blue: '#74C0FC',
  teal: '#6FD3C7',
  green: '#8FD694',
  lime: '#DCE775',
  yellow: '#FFD54F',
  orange: '#FFB74D',
  brown: '#D7B49A',
  grey: '#CED4DA',
};

const TAG_PALETTE = Object.values(tagColors);

/** The same colour for the same name, every time. */
export const tagColorOf = (name) =>
  TAG_PALETTE[
    [...name].reduce((sum, letter) => sum + letter.codePointAt(0), 0) % TAG_PALETTE.length
  ];

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { sm: 8, md: 12, lg: 16, round: 999 };
export const TOUCH_SIZE = 44;
export const COLUMN_WIDTH = 640;

// A browser draws text before the font file arrives.
const family = (name) => Platform.select({ web: `${name}, system-ui, sans-serif`, default: name });

export const fonts = {
  regular: family('Roboto_400Regular'),
  medium: family('Roboto_500Medium'),
  bold: family('Roboto_700Bold'),
};

export const type = {
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fonts.medium, fontSize: 20, lineHeight: 26 },
  label: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
};
