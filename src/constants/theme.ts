export const lightColors = {
  background: '#f7faf8',
  card: '#ffffff',
  border: '#e5efe8',
  /** The outline of a field or an empty checkbox, at 3:1 or more against `card`. */
  outline: '#76879b',
  text: '#0f172a',
  textSecondary: '#475569',

  primary: '#047857',
  onPrimary: '#ffffff',
  selectedSurface: '#ecfdf5',
  leaf: '#43b05c',
  leafSurface: '#dcfce7',
  leafBorder: '#86efac',

  teal: '#0f766e',
  tealBright: '#14b8a6',
  tealSurface: '#ccfbf1',
  tealBorder: '#5eead4',

  summary: '#1e293b',
  summaryTile: '#334155',
  summaryBorder: '#475569',
  onSummary: '#ffffff',
  onSummarySecondary: '#cbd5e1',
  onSummaryAccent: '#5eead4',
  highlight: '#f59e0b',

  brand: '#047857',
  onBrand: '#ffffff',
  onBrandLeaf: '#86efac',

  caution: '#92400e',
  cautionSurface: '#fffbeb',
  cautionBorder: '#fde68a',
  urgent: '#b91c1c',
  urgentSurface: '#fef2f2',
  urgentBorder: '#fca5a5',

  skeleton: '#e5efe8',
  scrim: 'rgba(15, 23, 42, 0.55)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0d1512',
  card: '#16211d',
  border: '#27362f',
  outline: '#7d9188',
  text: '#eef5f1',
  textSecondary: '#adbdb5',
  primary: '#5fd6a2',
  onPrimary: '#06251a',
  selectedSurface: '#142e24',
  leafSurface: '#173a2a',
  leafBorder: '#2f7a52',
  teal: '#7ee8d6',
  tealSurface: '#113733',
  tealBorder: '#1f6f66',
  brand: '#065f46',
  caution: '#fcd34d',
  cautionSurface: '#2e2410',
  cautionBorder: '#6b5318',
  urgent: '#fca5a5',
  urgentSurface: '#361616',
  urgentBorder: '#7f2a2a',
  skeleton: '#22302a',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const space = { none: 0, xxs: 2, xs: 6, sm: 10, md: 16, lg: 24, xl: 32 } as const;
export type SpaceName = keyof typeof space;

export const radius = { button: 14, card: 16, hero: 22, pill: 999 } as const;

export const shadows = {
  card: '0 2px 6px rgba(15, 23, 42, 0.05)',
  raised: '0 4px 10px rgba(15, 23, 42, 0.2)',
} as const;

export const MIN_TOUCH_SIZE = 48;
/** Keeps lines readable on tablets. */
export const MAX_CONTENT_WIDTH = 680;
/** Headers and the tab bar do not scroll, so unlimited scaling would leave no room for the content. */
export const MAX_HEADER_FONT_SCALE = 1.3;
/** Dialog buttons do not scroll either, and segments share one row. `Footer` raises it in a large window. */
export const MAX_CONTROL_FONT_SCALE = 1.5;
/** A field that shares its row with buttons would cut off its placeholder at a larger scale. */
export const MAX_INLINE_FIELD_FONT_SCALE = 1.5;

// PostScript names, which are also the asset file names, so they resolve on both platforms.
const REGULAR = 'Literata-Regular';
const SEMIBOLD = 'Literata-SemiBold';
const BOLD = 'Literata-Bold';

export const textVariants = {
  display: { fontFamily: BOLD, fontSize: 44, lineHeight: 56 },
  title: { fontFamily: BOLD, fontSize: 28, lineHeight: 35 },
  heading: { fontFamily: BOLD, fontSize: 22, lineHeight: 29 },
  subheading: { fontFamily: BOLD, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: REGULAR, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: BOLD, fontSize: 16, lineHeight: 21 },
  label: { fontFamily: SEMIBOLD, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: SEMIBOLD, fontSize: 13, lineHeight: 18 },
} as const;
export type TextVariant = keyof typeof textVariants;
