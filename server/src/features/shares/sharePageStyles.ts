import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { darkColors, lightColors, radius, type Colors } from '../../../../src/constants/theme';

const require = createRequire(import.meta.url);

/** Fonts are embedded, so that the page makes no further request. */
function renderFontFace(weight: number): string {
  const fontPath = require.resolve(`@fontsource/literata/files/literata-latin-${weight}-normal.woff2`);
  const source = `url(data:font/woff2;base64,${readFileSync(fontPath, 'base64')})`;
  return `@font-face { font-family: Literata; font-weight: ${weight}; src: ${source}; }`;
}

function renderColorVariables(colors: Colors): string {
  const declarations = Object.entries(colors).map(([name, value]) => `--${name}: ${value};`);
  return `:root { ${declarations.join(' ')} }`;
}

export const STYLESHEET = `
${renderFontFace(400)}
${renderFontFace(700)}
${renderColorVariables(lightColors)}
@media screen and (prefers-color-scheme: dark) { ${renderColorVariables(darkColors)} }

* { box-sizing: border-box; margin: 0; }
body { background: var(--background); color: var(--text); font: 1rem/1.5 Literata, Georgia, serif; }
header { background: var(--brand); color: var(--onBrand); }
header div, main, footer { max-width: 56rem; margin: 0 auto; padding: 16px; }
header div { display: flex; align-items: center; gap: 10px; font-size: 1.375rem; font-weight: 700; }
header svg { width: 40px; height: 40px; color: var(--onBrandLeaf); }
h1 { font-size: clamp(1.375rem, 6vw, 1.75rem); line-height: 1.25; overflow-wrap: anywhere; }
p, footer { color: var(--textSecondary); }
footer { padding-bottom: 32px; font-size: 0.875rem; text-align: center; }
img { display: block; max-width: 100%; margin: 0 auto; border: 1px solid var(--border); border-radius: 6px; }

.card {
  display: grid; gap: 16px; max-width: 30rem; margin: 8vh auto 0; padding: 32px 24px; text-align: center;
  background: var(--card); border: 1px solid var(--border); border-radius: ${radius.hero}px;
}
.summary { display: flex; flex-wrap: wrap; align-items: center; gap: 16px; margin: 8px 0 24px; }
.summary div { flex: 100 1 20rem; min-width: 0; }
.page-count {
  margin-bottom: 20px; padding: 12px 16px; border-radius: ${radius.button}px;
  background: var(--leafSurface); color: var(--text);
}
section + section { margin-top: 32px; padding-top: 24px; border-top: 1px solid var(--border); }
.expiry { margin-top: 16px; text-align: center; }
.button {
  flex: 1 0 auto; padding: 14px 24px; border: 0; border-radius: ${radius.button}px; cursor: pointer;
  background: var(--primary); color: var(--onPrimary);
  font: inherit; font-weight: 700; text-align: center; text-decoration: none;
}
.button:hover, .button:active { opacity: 0.9; }
.button:focus-visible { outline: 3px solid var(--text); outline-offset: 2px; }

@page { margin: 12mm; }
@media print {
  body, header { background: none; color: var(--text); }
  header div, main { max-width: none; padding: 0; font-size: 10pt; }
  header svg { width: 6mm; height: 6mm; color: var(--brand); }
  h1 { font-size: 13pt; }
  .summary { margin: 0 24mm 2mm 0; }
  .button, .expiry, .page-count, footer { display: none; }
  header { position: absolute; top: 0; right: 0; }
  /* Each photo shrinks to the height that its heading leaves on one sheet of any size or orientation. */
  html, body, main, section { height: 100%; }
  section { display: flex; flex-direction: column; break-inside: avoid; }
  section + section { margin: 0; padding: 0; border: 0; break-before: page; }
  img { min-height: 0; border: 0; border-radius: 0; object-fit: contain; }
}
`;

/** The Content-Security-Policy source that allows `STYLESHEET` inline. */
export const STYLESHEET_HASH = `sha256-${createHash('sha256').update(STYLESHEET).digest('base64')}`;
