import { readFileSync } from 'node:fs';
import path from 'node:path';

import { create, type Font } from 'fontkit';

const FONT_DIRECTORY = path.resolve(import.meta.dirname, '../../../src/assets/fonts');

export const FONT_FILES = {
  regular: readFileSync(path.join(FONT_DIRECTORY, 'Literata-Regular.ttf')),
  bold: readFileSync(path.join(FONT_DIRECTORY, 'Literata-Bold.ttf')),
};

// Both weights cover the same code points. A .ttf file holds one font, never a collection.
const SUPPORTED_CODE_POINTS = new Set((create(FONT_FILES.regular) as Font).characterSet);

interface PrintableText {
  text: string;
  hasReplacements: boolean;
}

/** Replaces each run of characters that Literata lacks with `[?]`, which pdfkit would draw as boxes. */
export function toPrintableText(source: string): PrintableText {
  const normalized = source
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]/gu, ' ')
    .replace(/(?!\n)[\p{Control}\p{Default_Ignorable_Code_Point}]/gu, '');
  const text = normalized
    .replace(/./gu, character =>
      SUPPORTED_CODE_POINTS.has(character.codePointAt(0) ?? 0) ? character : '\uFFFD',
    )
    .replace(/\uFFFD+/g, '[?]');
  return { text, hasReplacements: text !== normalized };
}
