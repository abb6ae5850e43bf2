import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { boolean, object, string, type InferType } from 'yup';

import { mergeByUpdatedAt, type Collection } from '../records/collection';
import { createTimestampField } from '../schemaFields';
import { buildAgenda, findNextAppointment } from './agenda';
import type { Appointment } from './appointment';

const MAX_QUESTION_LENGTH = 500;

export const questionSchema = object({
  id: string().required().uuid(),
  text: string().required().trim().max(MAX_QUESTION_LENGTH),
  /** Null when there was no upcoming appointment. May also name one that has since been deleted. */
  appointmentId: string().uuid().nullable().defined(),
  isAnswered: boolean().required(),
  createdAt: createTimestampField(),
  updatedAt: createTimestampField(),
});
export type Question = InferType<typeof questionSchema>;

export const questionCollection: Collection<Question> = {
  name: 'questions',
  schema: questionSchema,
  isDeletable: true,
  getKey: question => question.id,
  merge: mergeByUpdatedAt,
};

/** Every unanswered question, oldest first. */
export function listOpenQuestions(questions: readonly Question[]): Question[] {
  return sortBy(questions, 'createdAt').filter(question => !question.isAnswered);
}

/**
 * The open questions whose appointment is missing, deleted or over. They are derived on read,
 * so a deletion on another device needs no second write to release its questions.
 */
function listWaitingQuestions(
  questions: readonly Question[],
  appointments: readonly Appointment[],
  now: Date,
): Question[] {
  const upcomingIds = new Set<string | null>(buildAgenda(appointments, now).upcoming.map(({ id }) => id));
  return listOpenQuestions(questions).filter(question => !upcomingIds.has(question.appointmentId));
}

/** The questions of `appointmentId`, oldest first. The next appointment also gets the waiting ones. */
export function listAppointmentQuestions(
  appointmentId: string,
  questions: readonly Question[],
  appointments: readonly Appointment[],
  now: Date,
): Question[] {
  const ownQuestions = questions.filter(question => question.appointmentId === appointmentId);
  const isNext = findNextAppointment(appointments, now)?.id === appointmentId;
  const waitingQuestions = isNext ? listWaitingQuestions(questions, appointments, now) : [];
  return sortBy(union(ownQuestions, waitingQuestions), 'createdAt');
}

/** The waiting questions and those answered outside any appointment, oldest first. */
export function listUnassignedQuestions(
  questions: readonly Question[],
  appointments: readonly Appointment[],
  now: Date,
): Question[] {
  const withoutAppointment = questions.filter(question => question.appointmentId === null);
  return sortBy(union(withoutAppointment, listWaitingQuestions(questions, appointments, now)), 'createdAt');
}
