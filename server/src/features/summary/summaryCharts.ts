import {
  computePeriodTotals,
  hasDayEntries,
  RATING,
  SEVERITY,
  TREATMENT_TYPES,
  type DayLog,
  type PeriodTotals,
  type Trend,
} from '@sorrel/domain';
import { daysInWeek } from 'date-fns/constants';
import chunk from 'lodash/chunk';

import { CONTENT_WIDTH, PAGE, PDF_COLORS, type TextStyleName } from '../../pdf/pdfTheme';
import type { PdfWriter } from '../../pdf/pdfWriter';
import { describeTrend, formatShortDate, getTreatmentName, getTrendName } from './summaryText';

// Every row shares one time axis, so a reader can follow a date down the page.
const LABEL_WIDTH = 122;
const SCALE_WIDTH = 36;
const PLOT_LEFT = PAGE.margin + LABEL_WIDTH;
const PLOT_WIDTH = CONTENT_WIDTH - LABEL_WIDTH - SCALE_WIDTH;
const PLOT_HEIGHT = 32;
const TREND_ROW_HEIGHT = 42;
const TEXT_ROW_HEIGHT = 14;
/** Tells an answer of "none" from a day without an answer. */
const MIN_BAR_HEIGHT = 1.5;
const BAR_WIDTH_RATIO = 0.7;

// These differ in lightness, so the charts read the same in black and white.
const CHART_COLORS = { difficultBar: PDF_COLORS.text, bar: '#6fb89a', treatmentBand: '#e6eaef' };

const SCALES = {
  rating: {
    labels: ['very low', 'low', 'okay', 'good'],
    isDifficult: (level: number) => level <= RATING.low,
  },
  severity: {
    labels: ['mild', 'strong', 'severe'],
    isDifficult: (level: number) => level >= SEVERITY.strong,
  },
};

const ACTIVITY_ROWS: { label: string; getValue: (totals: PeriodTotals) => number }[] = [
  { label: 'Minutes of exercise', getValue: totals => totals.activeMinutes },
  { label: 'Days with exercise', getValue: totals => totals.areas.exercise.dayCount },
  { label: 'Days with a food goal or recipe', getValue: totals => totals.areas.nutrition.dayCount },
  { label: 'Days with a mind session', getValue: totals => totals.areas.mind.dayCount },
];

/** One cell per week. Cells are left-aligned, so that a date stands above its own bar. */
function addWeekRow(writer: PdfWriter, label: string, cells: string[], style: TextStyleName): void {
  const top = writer.document.y;
  const width = PLOT_WIDTH / cells.length;
  writer.drawText(label, { left: PAGE.margin, top, width: LABEL_WIDTH, style: 'caption' });
  cells.forEach((cell, index) =>
    writer.drawText(cell, { left: PLOT_LEFT + index * width, top, width, style }),
  );
  writer.document
    .rect(PAGE.margin, top + TEXT_ROW_HEIGHT - 1.5, LABEL_WIDTH + PLOT_WIDTH, 0.4)
    .fill(PDF_COLORS.rule);
  writer.document.y += TEXT_ROW_HEIGHT;
}

export function addWeekHeader(writer: PdfWriter, days: DayLog[]): void {
  const firstDays = days.filter((_day, index) => index % daysInWeek === 0);
  addWeekRow(
    writer,
    'Seven days from',
    firstDays.map(day => formatShortDate(day.date)),
    'axis',
  );
}

/** One row for each type of treatment in `days`, with a marker on each of its dates. */
export function addTreatmentRows(writer: PdfWriter, days: DayLog[]): void {
  const { document } = writer;
  const dayWidth = PLOT_WIDTH / days.length;
  const halfWidth = Math.min(dayWidth * 0.6, 4);
  for (const type of TREATMENT_TYPES.filter(candidate =>
    days.some(day => day.treatments.includes(candidate)),
  )) {
    const top = document.y;
    writer.drawText(getTreatmentName(type), {
      left: PAGE.margin,
      top,
      width: LABEL_WIDTH,
      style: 'captionStrong',
    });
    days.forEach((day, dayIndex) => {
      if (day.treatments.includes(type)) {
        const center = PLOT_LEFT + (dayIndex + 0.5) * dayWidth;
        document
          .polygon([center - halfWidth, top + 3], [center + halfWidth, top + 3], [center, top + 10])
          .fill(PDF_COLORS.text);
      }
    });
    document.y += TEXT_ROW_HEIGHT;
  }
}

function drawPlotBackground({ document }: PdfWriter, days: DayLog[], top: number): void {
  const dayWidth = PLOT_WIDTH / days.length;
  days.forEach((day, dayIndex) => {
    const left = PLOT_LEFT + dayIndex * dayWidth;
    if (day.treatments.length > 0) {
      document.rect(left, top, dayWidth, TREND_ROW_HEIGHT).fill(CHART_COLORS.treatmentBand);
    }
    if (dayIndex % daysInWeek === 0) {
      document.rect(left, top, 0.3, TREND_ROW_HEIGHT).fill(PDF_COLORS.rule);
    }
  });
}

export function addTrendRow(writer: PdfWriter, trend: Trend, days: DayLog[]): void {
  const { document } = writer;
  if (writer.remainingHeight < TREND_ROW_HEIGHT) {
    document.addPage();
    addWeekHeader(writer, days);
  }
  const top = document.y;
  const baseline = top + PLOT_HEIGHT + 5;
  const dayWidth = PLOT_WIDTH / days.length;
  const { labels, isDifficult } = SCALES[trend.scale];
  const levelHeight = PLOT_HEIGHT / labels.length;

  const labelBox = { left: PAGE.margin, width: LABEL_WIDTH };
  writer.drawText(getTrendName(trend), { ...labelBox, top: top + 1, style: 'strong' });
  writer.drawText(describeTrend(trend), { ...labelBox, top: top + 15, style: 'axis', maxLines: 2 });

  drawPlotBackground(writer, days, top);
  labels.forEach((label, index) => {
    const lineTop = baseline - (index + 1) * levelHeight;
    document.rect(PLOT_LEFT, lineTop, PLOT_WIDTH, 0.3).fill(PDF_COLORS.rule);
    writer.drawText(label, {
      left: PLOT_LEFT + PLOT_WIDTH + 4,
      top: lineTop - 6,
      width: SCALE_WIDTH,
      style: 'axis',
    });
  });
  for (const { dayIndex, level } of trend.points) {
    const height = Math.max(level * levelHeight, MIN_BAR_HEIGHT);
    const left = PLOT_LEFT + (dayIndex + (1 - BAR_WIDTH_RATIO) / 2) * dayWidth;
    document
      .rect(left, baseline - height, dayWidth * BAR_WIDTH_RATIO, height)
      .fill(isDifficult(level) ? CHART_COLORS.difficultBar : CHART_COLORS.bar);
  }
  document.rect(PLOT_LEFT, baseline, PLOT_WIDTH, 0.4).fill(PDF_COLORS.textSecondary);
  document.y += TREND_ROW_HEIGHT;
}

export const ACTIVITY_TABLE_HEIGHT = (ACTIVITY_ROWS.length + 1) * TEXT_ROW_HEIGHT;

export function addActivityTable(writer: PdfWriter, days: DayLog[]): void {
  const weekTotals = chunk(days, daysInWeek).map(week =>
    week.some(hasDayEntries) ? computePeriodTotals(week) : undefined,
  );
  addWeekHeader(writer, days);
  for (const { label, getValue } of ACTIVITY_ROWS) {
    addWeekRow(
      writer,
      label,
      weekTotals.map(totals => (totals ? String(getValue(totals)) : '–')),
      'captionStrong',
    );
  }
}
