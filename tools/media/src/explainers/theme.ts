import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

/** The app's design tokens, followed by the colours of anatomical parts. */
export const COLORS = {
  ground: '#f7faf8',
  card: '#ffffff',
  border: '#cbdcd1',
  text: '#0f172a',
  secondaryText: '#475569',
  summary: '#1e293b',
  primary: '#047857',
  green: '#43b05c',
  greenSurface: '#dcfce7',
  teal: '#0f766e',
  tealSurface: '#ccfbf1',
  highlight: '#f59e0b',
  highlightSurface: '#fde7b0',
  urgent: '#b91c1c',
  urgentSurface: '#fecaca',
  skin: '#ecccb0',
  skinOutline: '#c49a78',
  tissue: '#fdf1dc',
  cancer: '#6d4aa8',
  cancerSurface: '#cdbcf0',
  tracer: '#2563eb',
};

export const TEXT_FONT_FAMILY = 'Literata';
export const ICON_FONT_FAMILY = 'Material Design Icons';

const FONT_MODULES = [
  '@expo-google-fonts/literata/400Regular/Literata_400Regular.ttf',
  '@expo-google-fonts/literata/700Bold/Literata_700Bold.ttf',
  '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
];

/** SVG text cannot name a font file. Rendering text with `fontfile` registers that font for the whole process. */
export async function registerFonts(): Promise<void> {
  for (const fontModule of FONT_MODULES) {
    await sharp({ text: { text: 'a', fontfile: fileURLToPath(import.meta.resolve(fontModule)) } })
      .raw()
      .toBuffer();
  }
}
