export interface Palette {
  sky: string;
  horizon: string;
  light: string;
  far: string;
  middle: string;
  near: string;
  dark: string;
  accent: string;
}

// prettier-ignore
export const PALETTES = {
  dawn: { sky: '#bfb2f7', horizon: '#fdebcf', light: '#fffbeb', far: '#93d8c6', middle: '#2dbba7', near: '#0f766e', dark: '#11504c', accent: '#f59e0b' },
  morning: { sky: '#9fd8ee', horizon: '#f3fae4', light: '#fffef2', far: '#b4e3b5', middle: '#69c183', near: '#238a5e', dark: '#14573f', accent: '#f7b733' },
  coast: { sky: '#8cc8ee', horizon: '#f0f8f5', light: '#ffffff', far: '#a0dcdf', middle: '#46b1c2', near: '#1c7c93', dark: '#164e63', accent: '#f08a5d' },
  golden: { sky: '#f5bb87', horizon: '#fef3c7', light: '#fffbeb', far: '#e3cf88', middle: '#adb562', near: '#64894c', dark: '#395635', accent: '#d9683a' },
  sunset: { sky: '#8f8bd6', horizon: '#fdd0a2', light: '#fff3d6', far: '#d9a3ad', middle: '#9a7bb0', near: '#5b5590', dark: '#35335f', accent: '#fbbf24' },
  night: { sky: '#151e45', horizon: '#4b62a3', light: '#fdf3cf', far: '#3d5590', middle: '#2b4173', near: '#1c2e55', dark: '#101b36', accent: '#fcc95a' },
  frost: { sky: '#b3d3f2', horizon: '#f4f9fd', light: '#ffffff', far: '#c3d9ee', middle: '#8db7dc', near: '#5389b6', dark: '#2d587f', accent: '#f4b183' },
  mist: { sky: '#bfdcd5', horizon: '#f7f7ea', light: '#fffef7', far: '#bbd8c9', middle: '#84b8a4', near: '#488a79', dark: '#28574f', accent: '#e9a23b' },
} satisfies Record<string, Palette>;
