// The app's light palette. Lines are darker than on screen, so that they survive a laser printer.
export const PDF_COLORS = {
  text: '#0f172a',
  textSecondary: '#475569',
  primary: '#047857',
  surface: '#ecfdf5',
  rule: '#cbd5e1',
};

export const TEXT_STYLES = {
  title: { font: 'bold', size: 20, color: PDF_COLORS.text },
  heading: { font: 'bold', size: 12, color: PDF_COLORS.primary },
  body: { font: 'regular', size: 9.5, color: PDF_COLORS.text },
  strong: { font: 'bold', size: 9.5, color: PDF_COLORS.text },
  caption: { font: 'regular', size: 8, color: PDF_COLORS.textSecondary },
  captionStrong: { font: 'bold', size: 8, color: PDF_COLORS.text },
  axis: { font: 'regular', size: 7.5, color: PDF_COLORS.textSecondary },
} as const;
export type TextStyleName = keyof typeof TEXT_STYLES;

/** A4 in points. */
export const PAGE = { width: 595.28, height: 841.89, margin: 42, bottomMargin: 62 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;
