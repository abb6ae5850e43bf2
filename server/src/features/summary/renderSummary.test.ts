import {
  getTrailingPeriod,
  PERIOD_WEEK_COUNTS,
  SIDE_EFFECTS,
  THERAPY_PHASES,
  TREATMENT_TYPES,
} from '@sorrel/domain';
import times from 'lodash/times';
import { describe, expect, it } from 'vitest';

import { buildDemoHistory } from '../../../../dev/server/demoHistory';
import { CHEMOTHERAPY_LOGIN } from '../../../../dev/server/demoLogins';
import { loadShippedCatalogue } from '../../../../dev/server/shippedCatalogue';
import { buildCheckIn } from '../../../../test/support/checkInFixtures';
import { buildDays } from '../../../../test/support/progressFixtures';
import { readPdfPages } from '../../../../test/support/readPdfPages';
import { renderSummary } from './renderSummary';

const TODAY = '2027-01-11';
const history = buildDemoHistory(CHEMOTHERAPY_LOGIN, TODAY, loadShippedCatalogue());

async function renderPages({ weekCount = 12, records = {}, ...overrides }) {
  const period = getTrailingPeriod(TODAY, weekCount);
  const defaults = { createdAt: new Date(0), patientName: '', therapies: ['chemotherapy'], questions: [] };
  return readPdfPages(
    await renderSummary({ ...defaults, period, days: buildDays(records, period), ...overrides }),
  );
}

/** Every section at its largest: all treatments and all side effects on every day. */
function buildLargestSummary(questions: string[]) {
  const symptoms = Object.fromEntries(SIDE_EFFECTS.map((name, index) => [name, 2 + (index % 2)]));
  const days = buildDays({}, getTrailingPeriod(TODAY, 12)).map(day => ({
    ...day,
    treatments: TREATMENT_TYPES,
    checkIn: buildCheckIn({ date: day.date, energy: 1, mood: 1, hasWarningSign: true, symptoms }),
  }));
  return { days, questions, therapies: THERAPY_PHASES, patientName: 'W'.repeat(80) };
}

describe('renderSummary', () => {
  it.each(PERIOD_WEEK_COUNTS)(
    'fits %i weeks of a typical chemotherapy history on one page',
    async weekCount => {
      const pages = await renderPages({
        weekCount,
        records: history,
        questions: CHEMOTHERAPY_LOGIN.questions,
      });
      expect(pages).toHaveLength(1);
    },
  );

  it.each([
    ['short questions', 'Why?'],
    ['questions without spaces', 'W'.repeat(500)],
    ['questions with line breaks', 'a\n'.repeat(250)],
  ])('fits the largest summary with 200 %s on two pages', async (_title, question) => {
    expect(await renderPages(buildLargestSummary(times(200, () => question)))).toHaveLength(2);
  });

  it('counts the questions that do not fit', async () => {
    const text = (await renderPages({ questions: times(200, () => 'Why?') })).join(' ');
    const printedCount = text.match(/Why\?/g).length;

    expect(text).toContain(`And ${200 - printedCount} more questions in the app.`);
  });

  it('names the side effects that have no chart', async () => {
    const symptoms = Object.fromEntries(SIDE_EFFECTS.slice(0, 7).map(name => [name, 1]));
    const [page] = await renderPages({
      records: { checkIns: [buildCheckIn({ symptoms: { ...symptoms, anxiety: 0 } })] },
    });

    expect(page).toContain('Also rated, with the worst answer: diarrhoea (mild), anxiety (none).');
  });

  it('says on every page that the entries are self-reported', async () => {
    const pages = await renderPages(buildLargestSummary(['Why?']));
    expect(pages.map(page => page.includes('Self-reported'))).toEqual([true, true]);
  });

  it('says that nothing was rated in an empty period', async () => {
    const [page] = await renderPages({});
    expect(page).toContain('Nothing was rated in this period.');
  });

  it('prints accented letters and markup as typed', async () => {
    const question = 'Dr Şahin-Łęcka: is crème fraîche <b>safe</b> (at ≥ 38 °C)?';
    const [page] = await renderPages({ questions: [question] });

    expect(page).toContain(question);
  });
});
