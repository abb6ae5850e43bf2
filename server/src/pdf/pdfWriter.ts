import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

import { LEAF_PATH, LEAF_ANGLES, STEM_PATH } from '../../../src/constants/sprig';
import { FONT_FILES, toPrintableText } from './fonts';
import { CONTENT_WIDTH, PAGE, PDF_COLORS, TEXT_STYLES, type TextStyleName } from './pdfTheme';

const REPLACEMENT_NOTE =
  '[?] stands for characters that cannot be printed here. They are unchanged in the app.';
const BLOCK_GAP = 4;
const HEADING_GAP = 10;
const MARK_SIZE = 34;
/** A heading moves to the next page unless its first lines of content fit below it. */
const MIN_SECTION_HEIGHT = 72;

interface PdfOptions {
  title: string;
  /** Printed on every page beside the page number, cut to one line. */
  footer: string;
  createdAt: Date;
}

interface TextBox {
  left: number;
  top: number;
  width: number;
  style?: TextStyleName;
  align?: 'left' | 'center' | 'right';
  /** Longer text ends in an ellipsis. Defaults to 1. */
  maxLines?: number;
}

/**
 * An A4 document in the Sorrel look. The `add` methods append a block and break pages as needed.
 * Draw shapes on `document`, but pass all text through this class, which checks the font's coverage.
 */
export class PdfWriter {
  readonly document: PDFKit.PDFDocument;
  private readonly footer: string;
  private hasReplacements = false;

  constructor({ title, footer, createdAt }: PdfOptions) {
    this.document = new PDFDocument({
      size: [PAGE.width, PAGE.height],
      margins: { top: PAGE.margin, left: PAGE.margin, right: PAGE.margin, bottom: PAGE.bottomMargin },
      bufferPages: true,
      lang: 'en-GB',
      displayTitle: true,
      info: { Title: title, Creator: 'Sorrel', CreationDate: createdAt },
    });
    for (const [name, file] of Object.entries(FONT_FILES)) {
      this.document.registerFont(name, file);
    }
    this.footer = this.prepareText(footer);
  }

  /** The height in points that is left on the current page. */
  get remainingHeight(): number {
    return PAGE.height - PAGE.bottomMargin - this.document.y;
  }

  get pageCount(): number {
    return this.document.bufferedPageRange().count;
  }

  /** Starts a new page unless `height` points are left on this one. */
  reserveHeight(height: number): void {
    if (this.remainingHeight < height) {
      this.document.addPage();
    }
  }

  /** The document's title, with the Sorrel mark at the right margin. */
  addTitle(text: string): void {
    const { document } = this;
    document
      .save()
      .translate(PAGE.margin + CONTENT_WIDTH - MARK_SIZE, document.y)
      .scale(MARK_SIZE / 100);
    document.path(STEM_PATH).lineWidth(5).lineCap('round').stroke(PDF_COLORS.primary);
    for (const angle of LEAF_ANGLES) {
      document.save().translate(50, 47).rotate(angle).path(LEAF_PATH).fill(PDF_COLORS.primary).restore();
    }
    document.restore();
    this.addParagraph(text, 'title');
  }

  addHeading(text: string): void {
    this.document.y += HEADING_GAP;
    this.reserveHeight(MIN_SECTION_HEIGHT);
    this.addParagraph(text, 'heading');
  }

  addParagraph(text: string, style: TextStyleName = 'body'): void {
    this.applyStyle(style).text(this.prepareText(text), PAGE.margin, this.document.y, {
      width: CONTENT_WIDTH,
    });
    this.document.y += BLOCK_GAP;
  }

  /** Draws text at a fixed position and leaves the cursor where it was. */
  drawText(text: string, { left, top, width, style = 'body', align, maxLines = 1 }: TextBox): void {
    const { x, y } = this.applyStyle(style);
    // Half a line of tolerance keeps rounding from dropping the last line.
    const height = (maxLines + 0.5) * this.document.currentLineHeight(true);
    this.document.text(this.prepareText(text), left, top, { width, height, align, ellipsis: true });
    Object.assign(this.document, { x, y });
  }

  measureTextHeight(text: string, width: number, style: TextStyleName = 'body'): number {
    return this.applyStyle(style).heightOfString(toPrintableText(text).text, { width });
  }

  /** Adds the page footers and ends the document. */
  toBuffer(): Promise<Buffer> {
    const { pageCount } = this;
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
      this.document.switchToPage(pageIndex);
      this.drawFooter(`Page ${pageIndex + 1} of ${pageCount}`);
    }
    this.document.end();
    return buffer(this.document);
  }

  private drawFooter(pageLabel: string): void {
    const top = PAGE.height - PAGE.bottomMargin + 14;
    const box = { left: PAGE.margin, top, width: CONTENT_WIDTH, style: 'caption' } as const;
    this.document.rect(PAGE.margin, top - 5, CONTENT_WIDTH, 0.5).fill(PDF_COLORS.rule);
    this.drawText(this.footer, { ...box, width: CONTENT_WIDTH - 80 });
    this.drawText(pageLabel, { ...box, align: 'right' });
    if (this.hasReplacements) {
      this.drawText(REPLACEMENT_NOTE, { ...box, top: top + 11 });
    }
  }

  private applyStyle(name: TextStyleName): PDFKit.PDFDocument {
    const { font, size, color } = TEXT_STYLES[name];
    return this.document.font(font).fontSize(size).fillColor(color);
  }

  private prepareText(source: string): string {
    const { text, hasReplacements } = toPrintableText(source);
    this.hasReplacements ||= hasReplacements;
    return text;
  }
}
