import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { PROPERTY_OPTIONS } from '../../../../test/support/goalArbitraries';
import { applyCheckInAnswer, checkInCollection, createEmptyCheckIn, RATINGS, SEVERITIES } from './checkIn';

const { merge: mergeCheckIns } = checkInCollection;
const emptyCheckIn = createEmptyCheckIn('2027-01-11');
const getTime = (minute: number) => new Date(Date.UTC(2027, 0, 11, 9, minute));

const answerArbitrary = fc.oneof(
  fc.record({ question: fc.constantFrom('energy', 'mood'), value: fc.constantFrom(...RATINGS) }),
  fc.record({ question: fc.constant('hasWarningSign'), value: fc.boolean() }),
  fc.record({ question: fc.constantFrom('fatigue', 'nausea'), value: fc.constantFrom(...SEVERITIES) }),
);

describe('merging check-ins', () => {
  it('equals giving every answer on one device, in either order of arrival', () => {
    const property = fc.property(fc.array(fc.tuple(fc.nat(1), answerArbitrary)), answers => {
      const deviceCheckIns = [emptyCheckIn, emptyCheckIn];
      let expected = emptyCheckIn;
      for (const [minute, [deviceIndex, answer]] of answers.entries()) {
        deviceCheckIns[deviceIndex] = applyCheckInAnswer(
          deviceCheckIns[deviceIndex],
          answer,
          getTime(minute),
        );
        expected = applyCheckInAnswer(expected, answer, getTime(minute));
      }
      const [first, second] = deviceCheckIns;
      expect([mergeCheckIns(first, second), mergeCheckIns(second, first)]).toEqual([expected, expected]);
    });
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 500 });
  });

  it('replaces an answer that has no timestamp', () => {
    expect(mergeCheckIns({ ...emptyCheckIn, energy: 1 }, { ...emptyCheckIn, energy: 4 }).energy).toBe(4);
  });

  it('accepts a correction from a device whose clock is behind', () => {
    const stored = applyCheckInAnswer(emptyCheckIn, { question: 'energy', value: 1 }, getTime(30));
    const corrected = applyCheckInAnswer(stored, { question: 'energy', value: 4 }, getTime(0));
    expect(mergeCheckIns(stored, corrected).energy).toBe(4);
  });
});
