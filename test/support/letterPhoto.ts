import once from 'lodash/once';
import times from 'lodash/times';
import sharp from 'sharp';

const WIDTH_PX = 3024;
const HEIGHT_PX = 4032;
const LINES = [
  'Haemoglobin 118 g/L (115 to 165). White cells 3.86 (4.00 to 11.00). Neutrophils 1.68 (2.00 to 7.50). Platelets 236.',
  'Sodium 139 mmol/L, potassium 4.3 mmol/L, urea 5.8 mmol/L, creatinine 68 µmol/L, albumin 38 g/L, ALT 26 U/L.',
  'The sample was received at 08:36 on 4 January. Reference 8630-5981-B. None of these values are real.',
];

export function createNoiseImage(width: number, height: number, sigma: number) {
  return sharp({
    create: { width, height, channels: 3, background: 'grey', noise: { type: 'gaussian', mean: 128, sigma } },
  });
}

/** The SVG's units are points, so the sheet is A4 and `font-size="9"` is 9-point text. */
function renderLetterSvg() {
  const lines = times(
    50,
    index => `<text x="36" y="${130 + index * 13}">${LINES[index % LINES.length]}</text>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH_PX}" height="${HEIGHT_PX}" viewBox="0 0 720 960">
    <linearGradient id="light" x2="1" y2="1"><stop stop-color="#f6f2e8"/><stop offset="1" stop-color="#c4beb0"/></linearGradient>
    <rect width="720" height="960" fill="#7a5c40"/>
    <g transform="translate(72 50) rotate(1.5)" font-family="serif" font-size="9" fill="#2c2a28" letter-spacing="-0.2">
      <rect width="595" height="842" fill="url(#light)"/>
      <text x="36" y="84" font-size="22" font-weight="bold">Laboratory report</text>
      ${lines.join('')}
    </g>
  </svg>`;
}

/** A simulated 12-megapixel photo of a letter: lens blur, sensor noise, and stored sideways with EXIF orientation 6. */
export const createLetterPhoto = once(async () => {
  const raw = { width: HEIGHT_PX, height: WIDTH_PX, channels: 3 } as const;
  const pixels = await sharp(Buffer.from(renderLetterSvg()))
    .rotate(270)
    .blur(1.2)
    .removeAlpha()
    .raw()
    .toBuffer();
  const noiseTile = await createNoiseImage(500, 500, 14).png().toBuffer();
  return sharp(pixels, { raw })
    .composite([{ input: noiseTile, tile: true, blend: 'hard-light' }])
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 92 })
    .toBuffer();
});
