import { afterAll, describe, expect, it, vi } from 'vitest';

import { buildAppointment, buildSeries } from '../../../../test/support/appointmentFixtures';
import { toLocalDate, toLocalTime } from '../dates';
import { applyAppointmentChanges, listFollowingOccurrences } from './series';

vi.stubEnv('TZ', 'Europe/Berlin');
afterAll(() => vi.unstubAllEnvs());

const NOW = new Date('2027-01-05T09:00:00Z');

const toTimestamp = localDateTime => new Date(localDateTime).toISOString();
const listDates = series => series.map(({ startsAt }) => toLocalDate(new Date(startsAt)));
const listTimes = series => series.map(({ startsAt }) => toLocalTime(new Date(startsAt)));

function buildThreeWeekly(firstStart) {
  return buildSeries(
    { startsAt: toTimestamp(firstStart) },
    { frequency: 'weekly', intervalWeeks: 3, occurrenceCount: 3 },
  );
}

function buildWeekdays(firstStart) {
  return buildSeries({ startsAt: toTimestamp(firstStart) }, { frequency: 'weekdays', occurrenceCount: 3 });
}

function editSeries([first, ...following], changes) {
  return applyAppointmentChanges(first, following, changes, NOW);
}

describe('createAppointments', () => {
  it('repeats every N weeks', () => {
    expect(listDates(buildThreeWeekly('2027-01-14T10:00'))).toEqual([
      '2027-01-14',
      '2027-02-04',
      '2027-02-25',
    ]);
  });

  it('skips the weekend in a weekday series', () => {
    expect(listDates(buildWeekdays('2027-01-14T10:00'))).toEqual(['2027-01-14', '2027-01-15', '2027-01-18']);
  });

  it('keeps a first date that is a Saturday', () => {
    expect(listDates(buildWeekdays('2027-01-16T10:00'))).toEqual(['2027-01-16', '2027-01-18', '2027-01-19']);
  });

  it.each([
    ['weekly', buildThreeWeekly],
    ['weekday', buildWeekdays],
  ])('keeps the local time of a %s series across a daylight-saving change', (_frequency, buildFromStart) => {
    expect(listTimes(buildFromStart('2027-03-26T10:00'))).toEqual(['10:00', '10:00', '10:00']);
  });
});

describe('listFollowingOccurrences', () => {
  it('lists only later occurrences of the same series', () => {
    const series = buildWeekdays('2027-01-11T10:00');
    const otherSeries = buildWeekdays('2027-01-18T10:00');
    expect(listFollowingOccurrences(series[1], [...otherSeries, ...series])).toEqual([series[2]]);
  });

  it('lists nothing for a single appointment', () => {
    const appointments = [buildAppointment(), buildAppointment({ startsAt: '2027-06-01T09:00:00.000Z' })];
    expect(listFollowingOccurrences(appointments[0], appointments)).toEqual([]);
  });
});

describe('applyAppointmentChanges', () => {
  it('shifts a weekly series by calendar days', () => {
    const edited = editSeries(buildThreeWeekly('2027-01-14T10:00'), {
      startsAt: toTimestamp('2027-01-18T10:00'),
    });
    expect(listDates(edited)).toEqual(['2027-01-18', '2027-02-08', '2027-03-01']);
  });

  it.each([
    ['2027-01-13', ['2027-01-14', '2027-01-15', '2027-01-18']],
    ['2027-01-18', ['2027-01-15', '2027-01-18', '2027-01-19']],
    ['2027-01-15', ['2027-01-16', '2027-01-18', '2027-01-19']],
    ['2027-01-16', ['2027-01-18', '2027-01-19', '2027-01-20']],
  ])('shifts a weekday series from %s to %j', (firstDate, expectedDates) => {
    const edited = editSeries(buildWeekdays(`${firstDate}T10:00`), {
      startsAt: toTimestamp(`${expectedDates[0]}T10:00`),
    });
    expect(listDates(edited)).toEqual(expectedDates);
  });

  it('keeps the local time when a shift crosses a daylight-saving change', () => {
    const edited = editSeries(buildThreeWeekly('2027-03-04T10:00'), {
      startsAt: toTimestamp('2027-03-11T10:00'),
    });
    expect(listTimes(edited)).toEqual(['10:00', '10:00', '10:00']);
  });

  it('gives a changed time to the following occurrences', () => {
    const edited = editSeries(buildWeekdays('2027-01-11T10:00'), {
      startsAt: toTimestamp('2027-01-11T14:15'),
    });
    expect(listTimes(edited)).toEqual(['14:15', '14:15', '14:15']);
  });

  it('keeps the own time of a following occurrence when only the place changes', () => {
    const [first, second] = buildWeekdays('2027-01-11T10:00');
    const moved = { ...second, startsAt: toTimestamp('2027-01-12T16:00') };
    expect(editSeries([first, moved], { place: 'Room 4' })[1]).toMatchObject({
      place: 'Room 4',
      startsAt: moved.startsAt,
    });
  });

  it('supersedes a write from a device whose clock is ahead', () => {
    const appointment = buildAppointment({ updatedAt: '2027-06-01T00:00:00.000Z' });
    expect(editSeries([appointment], { title: 'Scan' })[0].updatedAt).toBe('2027-06-01T00:00:00.001Z');
  });
});
