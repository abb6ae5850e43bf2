import { lightColors } from '../../../../src/constants/theme';
import type { IconDesign, MarkColors } from './drawIcon';

export interface IconFile {
  /** Relative to the repository's root. */
  filePath: string;
  sizePixels: number;
  design: IconDesign;
}

const { brand, leaf, onBrand, onBrandLeaf, onSummaryAccent, tealBright } = lightColors;

const ON_BRAND_COLORS: MarkColors = { leaves: [onBrandLeaf, onBrand, onSummaryAccent], stem: onBrandLeaf };
const WHITE_COLORS: MarkColors = { leaves: ['white', 'white', 'white'], stem: 'white' };
const GRAYSCALE_COLORS: MarkColors = { leaves: ['#dddddd', 'white', '#bbbbbb'], stem: '#999999' };
/** Legible on both the light and the dark background. */
const LAUNCH_COLORS: MarkColors = { leaves: [leaf, brand, tealBright], stem: leaf };

const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_ASSETS_DIRECTORY = 'ios/Sorrel/Images.xcassets';

/** Launchers may mask everything outside the central 66 dp circle of a 108 dp layer. */
const ADAPTIVE_MARK_SCALE = 0.46;
const IOS_MARK_SCALE = 0.72;
const LAUNCH_MARK_SIZE_DP = 132;
const ANDROID_LAUNCH_CANVAS_SIZE_DP = 288;

function listAndroidFiles(
  resourceType: 'drawable' | 'mipmap',
  name: string,
  sizeDp: number,
  design: IconDesign,
): IconFile[] {
  return Object.entries(ANDROID_DENSITY_SCALES).map(([density, scale]) => ({
    filePath: `android/app/src/main/res/${resourceType}-${density}/${name}.png`,
    sizePixels: sizeDp * scale,
    design,
  }));
}

function getIosAppIconFile(appearance: string, design: Omit<IconDesign, 'markScale'>): IconFile {
  return {
    filePath: `${IOS_ASSETS_DIRECTORY}/AppIcon.appiconset/${appearance}.png`,
    sizePixels: 1024,
    design: { ...design, markScale: IOS_MARK_SCALE },
  };
}

export const ICON_FILES: IconFile[] = [
  // Android 7 has no adaptive icons.
  ...listAndroidFiles('mipmap', 'ic_launcher', 48, {
    colors: ON_BRAND_COLORS,
    markScale: 0.64,
    background: { shape: 'circle', color: brand },
  }),
  ...listAndroidFiles('mipmap', 'ic_launcher_foreground', 108, {
    colors: ON_BRAND_COLORS,
    markScale: ADAPTIVE_MARK_SCALE,
  }),
  ...listAndroidFiles('mipmap', 'ic_launcher_monochrome', 108, {
    colors: WHITE_COLORS,
    markScale: ADAPTIVE_MARK_SCALE,
  }),
  ...listAndroidFiles('drawable', 'ic_notification', 24, { colors: WHITE_COLORS, markScale: 0.94 }),
  ...listAndroidFiles('drawable', 'launch_mark', ANDROID_LAUNCH_CANVAS_SIZE_DP, {
    colors: LAUNCH_COLORS,
    markScale: LAUNCH_MARK_SIZE_DP / ANDROID_LAUNCH_CANVAS_SIZE_DP,
  }),

  getIosAppIconFile('light', { colors: ON_BRAND_COLORS, background: { shape: 'square', color: brand } }),
  // iOS draws the background of the dark icon, and maps the luminance of the tinted one to the user's colour.
  getIosAppIconFile('dark', { colors: ON_BRAND_COLORS }),
  getIosAppIconFile('tinted', { colors: GRAYSCALE_COLORS, background: { shape: 'square', color: 'black' } }),
  ...[1, 2, 3].map(scale => ({
    filePath: `${IOS_ASSETS_DIRECTORY}/LaunchMark.imageset/mark@${scale}x.png`,
    sizePixels: LAUNCH_MARK_SIZE_DP * scale,
    design: { colors: LAUNCH_COLORS, markScale: 1 },
  })),
];
