import { describe, expect, it } from 'vitest';

import { appointmentFormSchema, parseRepeat } from './appointmentForm';

const VALID_VALUES = {
  title: 'Infusion',
  type: 'chemotherapy',
  startsAt: '2027-01-14T10:00:00.000Z',
  place: '',
  reminderLeadMin: null,
  frequency: 'weekly',
  intervalWeeks: '3',
  occurrenceCount: '6',
};

describe('appointmentFormSchema', () => {
  it('trims the title', () => {
    expect(appointmentFormSchema.validateSync({ ...VALID_VALUES, title: ' Scan ' }).title).toBe('Scan');
  });

  it.each([
    ['title', '   '],
    ['title', 'x'.repeat(81)],
    ['place', 'x'.repeat(161)],
    ['reminderLeadMin', 30],
    ['intervalWeeks', '0'],
    ['intervalWeeks', '1,5'],
    ['occurrenceCount', ''],
    ['occurrenceCount', '1'],
    ['occurrenceCount', '61'],
    ['occurrenceCount', '1e1'],
  ])('rejects %s %j', (name, value) => {
    expect(() => appointmentFormSchema.validateSync({ ...VALID_VALUES, [name]: value })).toThrow(name);
  });

  it('ignores the repeat fields without a frequency', () => {
    expect(
      appointmentFormSchema.isValidSync({ ...VALID_VALUES, frequency: null, occurrenceCount: 'many' }),
    ).toBe(true);
  });
});

describe('parseRepeat', () => {
  it('accepts numbers with surrounding spaces', () => {
    expect(parseRepeat({ frequency: 'weekly', intervalWeeks: ' 3', occurrenceCount: '6 ' })).toEqual({
      frequency: 'weekly',
      intervalWeeks: 3,
      occurrenceCount: 6,
    });
  });

  it('returns null for a count above the limit', () => {
    expect(
      parseRepeat({ frequency: 'weekdays', intervalWeeks: '', occurrenceCount: '999999999' }),
    ).toBeNull();
  });
});
