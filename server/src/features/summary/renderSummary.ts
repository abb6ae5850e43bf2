import { listRatingTrends, listSymptomTrends, SEVERITY, type DayLog } from '@sorrel/domain';
import partition from 'lodash/partition';

import { CONTENT_WIDTH, PAGE } from '../../pdf/pdfTheme';
import { PdfWriter } from '../../pdf/pdfWriter';
import type { Summary } from './loadSummary';
import {
  ACTIVITY_TABLE_HEIGHT,
  addActivityTable,
  addTreatmentRows,
  addTrendRow,
  addWeekHeader,
} from './summaryCharts';
import {
  collapseWhitespace,
  describeUnchartedSymptoms,
  formatCount,
  formatPeriod,
  listKeyFacts,
  type KeyFact,
} from './summaryText';

const MAX_PAGE_COUNT = 2;
const MAX_CHARTED_SYMPTOMS = 6;
const FACT_LABEL_WIDTH = 122;
const QUESTION_NUMBER_WIDTH = 20;
const ROW_GAP = 1.5;
/** A section's heading and a caption of one line. */
const SECTION_INTRODUCTION_HEIGHT = 50;
/** The line that counts the questions that did not fit. */
const OVERFLOW_NOTE_HEIGHT = 18;

function measureRowHeight(writer: PdfWriter, text: string, labelWidth: number): number {
  return writer.measureTextHeight(text, CONTENT_WIDTH - labelWidth) + ROW_GAP;
}

function addLabelledRow(writer: PdfWriter, { label, text }: KeyFact, labelWidth: number): void {
  const height = measureRowHeight(writer, text, labelWidth);
  writer.reserveHeight(height);
  const top = writer.document.y;
  writer.drawText(label, { left: PAGE.margin, top, width: labelWidth, style: 'strong' });
  writer.drawText(text, {
    left: PAGE.margin + labelWidth,
    top,
    width: CONTENT_WIDTH - labelWidth,
    maxLines: Infinity,
  });
  writer.document.y += height;
}

function addTrendSection(writer: PdfWriter, days: DayLog[]): void {
  const [presentSymptoms, absentSymptoms] = partition(
    listSymptomTrends(days),
    trend => trend.worstLevel > SEVERITY.none,
  );
  const chartedTrends = [...listRatingTrends(days), ...presentSymptoms.slice(0, MAX_CHARTED_SYMPTOMS)];
  const unchartedTrends = [...presentSymptoms.slice(MAX_CHARTED_SYMPTOMS), ...absentSymptoms];

  writer.addHeading('Energy, mood and side effects');
  if (chartedTrends.length > 0) {
    writer.addParagraph(
      'One bar for each day with an answer; a gap means no answer. Dark bars are the harder days, and treatment days are shaded.\n' +
        'Mild: noticeable. Strong: gets in the way. Severe: stops everyday things. These are not clinical grades.',
      'caption',
    );
    addWeekHeader(writer, days);
    addTreatmentRows(writer, days);
    chartedTrends.forEach(trend => addTrendRow(writer, trend, days));
  }
  if (unchartedTrends.length > 0) {
    writer.addParagraph(describeUnchartedSymptoms(unchartedTrends), 'caption');
  } else if (chartedTrends.length === 0) {
    writer.addParagraph('Nothing was rated in this period.');
  }
}

function addActivitySection(writer: PdfWriter, days: DayLog[]): void {
  writer.reserveHeight(SECTION_INTRODUCTION_HEIGHT + ACTIVITY_TABLE_HEIGHT);
  writer.addHeading('Activity');
  writer.addParagraph(
    'Only what was ticked or finished in the app. A dash is a week without any entry.',
    'caption',
  );
  addActivityTable(writer, days);
}

/** The only section of unbounded length. It prints whole questions until the last page is full. */
function addQuestionSection(writer: PdfWriter, questions: string[]): void {
  writer.addHeading('My open questions');
  for (const [index, text] of questions.map(collapseWhitespace).entries()) {
    const requiredHeight = measureRowHeight(writer, text, QUESTION_NUMBER_WIDTH) + OVERFLOW_NOTE_HEIGHT;
    if (writer.pageCount === MAX_PAGE_COUNT && writer.remainingHeight < requiredHeight) {
      writer.addParagraph(
        `And ${formatCount(questions.length - index, 'more question')} in the app.`,
        'strong',
      );
      return;
    }
    addLabelledRow(writer, { label: `${index + 1}.`, text }, QUESTION_NUMBER_WIDTH);
  }
}

/** Renders one or two A4 pages. The nickname is omitted, because it identifies the user in the community. */
export function renderSummary({
  createdAt,
  patientName,
  period,
  therapies,
  days,
  questions,
}: Summary): Promise<Buffer> {
  const title = 'Summary for my doctor';
  const subtitle = [collapseWhitespace(patientName), formatPeriod(period)].filter(Boolean).join(' · ');
  const writer = new PdfWriter({ title, footer: `Sorrel · Self-reported · ${subtitle}`, createdAt });

  writer.addTitle(title);
  writer.addParagraph(subtitle, 'strong');
  writer.addParagraph(
    'All entries, treatment dates too, are self-reported in the Sorrel app. Nobody has monitored or checked them.',
    'caption',
  );
  writer.addHeading('At a glance');
  listKeyFacts(days, therapies).forEach(fact => addLabelledRow(writer, fact, FACT_LABEL_WIDTH));
  addTrendSection(writer, days);
  addActivitySection(writer, days);
  if (questions.length > 0) {
    addQuestionSection(writer, questions);
  }
  return writer.toBuffer();
}
