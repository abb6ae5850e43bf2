import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { addTable } from '../../pdf/pdfTable';
import { PdfWriter } from '../../pdf/pdfWriter';
import type { GetContentTitle } from './labels';
import { listPdfSections, type PdfSection } from './pdfSections';
import type { UserData } from './userData';

const TITLE = 'Your data in Sorrel';
const INTRODUCTION =
  'This is a readable overview of what you recorded. It is not a medical record. Beside it, the folder “findings” ' +
  'holds your photos and appointments.ics opens in a calendar app. The folder “data” holds every record in full, ' +
  'and fhir.json is for clinic software.';
const ENTRY_GAP = 4;
const MIN_ENTRY_HEIGHT = 40;

async function addSection(writer: PdfWriter, section: PdfSection): Promise<void> {
  writer.addHeading(section.title);
  if ('rows' in section) {
    return addTable(writer, section.columns, section.rows);
  }
  for (const { heading, text } of section.entries) {
    writer.reserveHeight(MIN_ENTRY_HEIGHT);
    writer.addParagraph(heading, 'strong');
    writer.addParagraph(text);
    writer.document.y += ENTRY_GAP;
    // Layout is synchronous, and years of entries must not stall other requests.
    await yieldToEventLoop();
  }
}

export async function renderExportPdf(
  userData: UserData,
  getTitle: GetContentTitle,
  now: Date,
  timeZone: string,
): Promise<Buffer> {
  const instantFormat = new Intl.DateTimeFormat('en-GB', {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone,
  });
  const formatInstant = (instant: Date | string): string => instantFormat.format(new Date(instant));

  const writer = new PdfWriter({ title: TITLE, footer: `${TITLE} · Private`, createdAt: now });
  writer.addTitle(TITLE);
  writer.addParagraph(`Exported ${formatInstant(now)}. Time zone: ${timeZone}.`, 'caption');
  writer.addParagraph(INTRODUCTION);
  for (const section of listPdfSections({ userData, getTitle, formatInstant, now })) {
    await addSection(writer, section);
  }
  return writer.toBuffer();
}
