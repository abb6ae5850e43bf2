import { randomUUID } from 'node:crypto';

import { createAppointments, type Appointment, type Question, type Repeat } from '@sorrel/domain';

const CREATED_AT = '2027-01-04T09:00:00.000Z';

export function buildAppointment(overrides: Partial<Appointment> = {}): Appointment {
  return {
    id: randomUUID(),
    title: 'Oncology review',
    type: 'consultation',
    startsAt: '2027-01-14T09:30:00.000Z',
    place: '',
    reminderLeadMin: 60,
    series: null,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildSeries(overrides: Partial<Appointment>, repeat: Repeat): Appointment[] {
  return createAppointments(buildAppointment(overrides), repeat, new Date(CREATED_AT), randomUUID);
}

export function buildQuestion(overrides: Partial<Question> = {}): Question {
  return {
    id: randomUUID(),
    text: 'Can I go swimming?',
    appointmentId: null,
    isAnswered: false,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}
