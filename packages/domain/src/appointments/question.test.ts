import { describe, expect, it } from 'vitest';

import { buildAppointment, buildQuestion } from '../../../../test/support/appointmentFixtures';
import { listAppointmentQuestions } from './question';

const NOW = new Date('2027-01-11T09:00:00Z');
const past = buildAppointment({ startsAt: '2027-01-05T09:00:00.000Z' });
const next = buildAppointment({ startsAt: '2027-01-12T09:00:00.000Z' });
const later = buildAppointment({ startsAt: '2027-01-19T09:00:00.000Z' });
const deleted = buildAppointment();
const appointments = [past, next, later];

function listAppointmentsShowing(question, now = NOW) {
  return appointments.filter(
    ({ id }) => listAppointmentQuestions(id, [question], appointments, now).length > 0,
  );
}

describe('listAppointmentQuestions', () => {
  it('keeps a question with its own upcoming appointment', () => {
    expect(listAppointmentsShowing(buildQuestion({ appointmentId: later.id }))).toEqual([later]);
  });

  it('gives a question without an appointment to the next one', () => {
    expect(listAppointmentsShowing(buildQuestion({ appointmentId: null }))).toEqual([next]);
  });

  it('gives the open question of a deleted appointment to the next one', () => {
    expect(listAppointmentsShowing(buildQuestion({ appointmentId: deleted.id }))).toEqual([next]);
  });

  it('also gives the open question of a past appointment to the next one', () => {
    expect(listAppointmentsShowing(buildQuestion({ appointmentId: past.id }))).toEqual([past, next]);
  });

  it('leaves an answered question with its past appointment', () => {
    expect(listAppointmentsShowing(buildQuestion({ appointmentId: past.id, isAnswered: true }))).toEqual([
      past,
    ]);
  });

  it('keeps a waiting question with an appointment that is in progress', () => {
    expect(listAppointmentsShowing(buildQuestion(), new Date('2027-01-12T09:30:00Z'))).toEqual([next]);
  });
});
