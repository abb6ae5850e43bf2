import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import sum from 'lodash/sum';

import { CONTENT_WIDTH, PAGE, PDF_COLORS, type TextStyleName } from './pdfTheme';
import type { PdfWriter } from './pdfWriter';

const CELL_PADDING = { horizontal: 5, vertical: 3 };
const RULE_HEIGHT = 0.5;
/** About one page. A row is never split between pages, so longer text belongs in a paragraph. */
const MAX_CELL_LINES = 50;

export interface TableColumn {
  header: string;
  /** In points. Columns without a width share the remainder. */
  width?: number;
}

interface RowLayout {
  cells: { text: string; left: number; width: number }[];
  style: TextStyleName;
  height: number;
}

function resolveColumnWidths(columns: TableColumn[]): number[] {
  const fixedWidths = columns.flatMap(({ width }) => width ?? []);
  const sharedWidth = (CONTENT_WIDTH - sum(fixedWidths)) / (columns.length - fixedWidths.length);
  return columns.map(({ width }) => width ?? sharedWidth);
}

function layOutRow(
  writer: PdfWriter,
  columnWidths: number[],
  texts: string[],
  style: TextStyleName,
): RowLayout {
  const cells = columnWidths.map((columnWidth, index) => ({
    text: texts[index] ?? '',
    left: PAGE.margin + sum(columnWidths.slice(0, index)) + CELL_PADDING.horizontal,
    width: columnWidth - 2 * CELL_PADDING.horizontal,
  }));
  const textHeights = cells.map(({ text, width }) => writer.measureTextHeight(text, width, style));
  return { cells, style, height: Math.max(...textHeights) + 2 * CELL_PADDING.vertical };
}

function drawRow(writer: PdfWriter, { cells, style, height }: RowLayout): void {
  const { document } = writer;
  const top = document.y + CELL_PADDING.vertical;
  for (const { text, left, width } of cells) {
    writer.drawText(text, { left, top, width, style, maxLines: MAX_CELL_LINES });
  }
  document.y += height;
  document.rect(PAGE.margin, document.y, CONTENT_WIDTH, RULE_HEIGHT).fill(PDF_COLORS.rule);
}

function drawHeaderRow(writer: PdfWriter, header: RowLayout): void {
  writer.document.rect(PAGE.margin, writer.document.y, CONTENT_WIDTH, header.height).fill(PDF_COLORS.surface);
  drawRow(writer, header);
}

/**
 * Appends a table and repeats its header on each page. Yields between pages, so that a long table does not
 * stall other requests. pdfkit's own `table` is not used, because it truncates cells that contain line breaks.
 */
export async function addTable(writer: PdfWriter, columns: TableColumn[], rows: string[][]): Promise<void> {
  const columnWidths = resolveColumnWidths(columns);
  const headerTexts = columns.map(column => column.header);
  const header = layOutRow(writer, columnWidths, headerTexts, 'strong');
  drawHeaderRow(writer, header);
  for (const texts of rows) {
    const row = layOutRow(writer, columnWidths, texts, 'body');
    if (writer.remainingHeight < row.height) {
      await yieldToEventLoop();
      writer.document.addPage();
      drawHeaderRow(writer, header);
    }
    drawRow(writer, row);
  }
}
