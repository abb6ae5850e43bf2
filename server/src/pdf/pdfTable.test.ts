import times from 'lodash/times';
import { describe, expect, it } from 'vitest';

import { readPdfPages } from '../../../test/support/readPdfPages';
import { addTable } from './pdfTable';
import { PdfWriter } from './pdfWriter';

async function renderTable(rows: string[][]) {
  const writer = new PdfWriter({ title: 'Test', footer: 'Footer', createdAt: new Date(0) });
  await addTable(writer, [{ header: 'Date', width: 80 }, { header: 'Answers' }], rows);
  return readPdfPages(await writer.toBuffer());
}

describe('addTable', () => {
  const longTableRows = times(50, index => [`Row ${index + 1}`, '']);

  it('prints every line of a cell with line breaks', async () => {
    const [page] = await renderTable([['11 Jan', 'Energy: Low\nNausea: Mild']]);
    expect(page).toContain('11 Jan Energy: Low Nausea: Mild');
  });

  it('prints every row of a table that is longer than a page', async () => {
    const pages = await renderTable(longTableRows);
    expect(pages.join(' ').match(/Row \d+/g)).toEqual(longTableRows.map(([text]) => text));
  });

  it('repeats the header on the next page', async () => {
    const [, secondPage] = await renderTable(longTableRows);
    expect(secondPage).toMatch(/^Date Answers Row/);
  });
});
