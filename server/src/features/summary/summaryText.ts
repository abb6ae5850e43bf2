import {
  computePeriodTotals,
  listSymptomTrends,
  RATING,
  SEVERITY,
  TREATMENT_TYPES,
  type DayLog,
  type LocalDate,
  type Period,
  type SymptomTrend,
  type TherapyPhase,
  type TreatmentType,
  type Trend,
} from '@sorrel/domain';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// The doctor must read the same words that the user chose from.
import appointmentText from '../../../../src/locales/en/appointments.json' with { type: 'json' };
import checkInText from '../../../../src/locales/en/checkIn.json' with { type: 'json' };
import vocabulary from '../../../../src/locales/en/vocabulary.json' with { type: 'json' };

const MAX_LISTED_DATES = 6;

export interface KeyFact {
  label: string;
  text: string;
}

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatShortDate(date: LocalDate): string {
  return format(parseISO(date), 'd MMM');
}

export function formatPeriod({ firstDate, lastDate }: Period): string {
  return [firstDate, lastDate].map(date => format(parseISO(date), 'd MMMM yyyy')).join(' to ');
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function getTreatmentName(type: TreatmentType): string {
  return appointmentText.types[type].title;
}

export function getTrendName(trend: Trend): string {
  return trend.scale === 'rating' ? checkInText[trend.measure] : vocabulary.sideEffects[trend.measure].title;
}

/** Two lines: how often the measure was difficult, and its latest answer. */
export function describeTrend(trend: Trend): string {
  const [threshold, latestLevel] =
    trend.scale === 'rating'
      ? ['Low or very low', checkInText.ratings[trend.latest.level]]
      : ['Strong or severe', checkInText.severities[trend.latest.level]];
  return [
    `${threshold}: ${trend.difficultDayCount} of ${formatCount(trend.points.length, 'day')}`,
    `Latest: ${latestLevel.toLowerCase()} (${formatShortDate(trend.latest.date)})`,
  ].join('\n');
}

export function describeUnchartedSymptoms(trends: SymptomTrend[]): string {
  const entries = trends.map(trend =>
    `${getTrendName(trend)} (${checkInText.severities[trend.worstLevel]})`.toLowerCase(),
  );
  return `Also rated, with the worst answer: ${entries.join(', ')}.`;
}

function describeDates(entries: readonly { date: LocalDate }[]): string {
  const dates = entries.map(({ date }) => formatShortDate(date));
  return dates.length <= MAX_LISTED_DATES
    ? dates.join(', ')
    : `${dates.length} days between ${dates[0]} and ${dates.at(-1)}`;
}

function describeWorstSymptoms(trends: SymptomTrend[], level: number): string {
  return trends
    .filter(trend => trend.worstLevel === level)
    .map(trend => {
      const dayCount = trend.points.filter(point => point.level === level).length;
      return `${getTrendName(trend)} (${formatCount(dayCount, 'day')})`;
    })
    .join(', ');
}

function describeTreatments(days: DayLog[]): string {
  return TREATMENT_TYPES.flatMap(type => {
    const dates = describeDates(days.filter(day => day.treatments.includes(type)));
    return dates ? `${getTreatmentName(type)}: ${dates}` : [];
  }).join('\n');
}

/** The facts at the top of the summary. A fact with nothing to report is omitted. */
export function listKeyFacts(days: DayLog[], therapies: TherapyPhase[]): KeyFact[] {
  const { checkInCount, activeMinutes, areas } = computePeriodTotals(days);
  const symptomTrends = listSymptomTrends(days);
  const warningDates = describeDates(days.filter(day => day.checkIn?.hasWarningSign));
  const facts = [
    { label: 'Therapy', text: therapies.map(therapy => vocabulary.therapies[therapy].title).join(', ') },
    { label: 'Treatment days', text: describeTreatments(days) },
    { label: 'Check-ins', text: `On ${checkInCount} of ${days.length} days` },
    { label: 'Warning signs', text: warningDates && `${checkInText.warningSign.title}: ${warningDates}` },
    { label: 'Severe', text: describeWorstSymptoms(symptomTrends, SEVERITY.severe) },
    { label: 'Strong at worst', text: describeWorstSymptoms(symptomTrends, SEVERITY.strong) },
    { label: 'Very low mood', text: describeDates(days.filter(day => day.checkIn?.mood === RATING.veryLow)) },
    {
      label: 'Exercise in the app',
      text:
        areas.exercise.dayCount > 0
          ? `${formatCount(activeMinutes, 'minute')} in total, on ${formatCount(areas.exercise.dayCount, 'day')}`
          : 'None recorded',
    },
  ];
  return facts.filter(fact => fact.text !== '');
}
