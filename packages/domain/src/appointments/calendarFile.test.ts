import { describe, expect, it } from 'vitest';

import { buildAppointment } from '../../../../test/support/appointmentFixtures';
import { createCalendarFile } from './calendarFile';

function getUnfoldedLines(appointments) {
  return createCalendarFile(appointments)
    .replace(/\r\n[ \t]/g, '')
    .split('\r\n');
}

describe('createCalendarFile', () => {
  it('writes the start in UTC, the title and the place', () => {
    expect(getUnfoldedLines([buildAppointment({ place: 'Clinic 2' })])).toEqual(
      expect.arrayContaining(['DTSTART:20270114T093000Z', 'SUMMARY:Oncology review', 'LOCATION:Clinic 2']),
    );
  });

  it('writes one event for each appointment, with its id as the UID', () => {
    const appointments = [buildAppointment(), buildAppointment({ startsAt: '2027-02-01T08:00:00.000Z' })];
    const uidLines = getUnfoldedLines(appointments).filter(line => line.startsWith('UID:'));
    expect(uidLines).toEqual(appointments.map(({ id }) => `UID:${id}`));
  });

  it('keeps iCalendar syntax in a title as text', () => {
    const lines = getUnfoldedLines([buildAppointment({ title: 'Scan; left, right\r\nEND:VEVENT' })]);
    expect(lines).toContain('SUMMARY:Scan\\; left\\, right\\nEND:VEVENT');
  });

  it('keeps a long place with accented letters intact', () => {
    const place = 'Universitätsklinikum Düsseldorf '.repeat(4).trim();
    expect(getUnfoldedLines([buildAppointment({ place })])).toContain(`LOCATION:${place}`);
  });

  it('writes a calendar without events for no appointments', () => {
    const componentLines = getUnfoldedLines([]).filter(line => /^(BEGIN|END):/.test(line));
    expect(componentLines).toEqual(['BEGIN:VCALENDAR', 'END:VCALENDAR']);
  });
});
