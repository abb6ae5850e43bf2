import { describe, expect, it } from 'vitest';

import { readPdfPages } from '../../../test/support/readPdfPages';
import { PdfWriter } from './pdfWriter';

async function renderPages(write: (writer: PdfWriter) => void) {
  const writer = new PdfWriter({ title: 'Test', footer: 'Footer text', createdAt: new Date(0) });
  write(writer);
  return readPdfPages(await writer.toBuffer());
}

describe('PdfWriter', () => {
  it('prints accented, Greek and Cyrillic letters without a replacement note', async () => {
    const pages = await renderPages(writer => writer.addParagraph('Zoe\u0308 Łukasz Nguyễn Ελένη Жанна'));

    expect(pages).toEqual(['Zoë Łukasz Nguyễn Ελένη Жанна Footer text Page 1 of 1']);
  });

  it('marks characters that the font lacks and explains the marker', async () => {
    const [page] = await renderPages(writer => writer.addParagraph('Dr 王小明 ❤️'));

    expect(page).toContain('Dr [?] [?]');
    expect(page).toContain('[?] stands for characters that cannot be printed here');
  });

  it('continues a long paragraph on numbered pages', async () => {
    const lines = Array.from({ length: 70 }, (_, index) => `Line ${index + 1}`);

    const pages = await renderPages(writer => writer.addParagraph(lines.join('\n')));

    expect(pages).toHaveLength(2);
    expect(pages[1]).toContain('Line 70 Footer text Page 2 of 2');
  });

  it('truncates positioned text at maxLines with an ellipsis', async () => {
    const [page] = await renderPages(writer =>
      writer.drawText(`${'word '.repeat(100)}last`, { left: 50, top: 50, width: 200, maxLines: 2 }),
    );

    expect(page).toContain('…');
    expect(page).not.toContain('last');
  });
});
