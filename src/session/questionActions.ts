import {
  appointmentCollection,
  findNextAppointment,
  getNextTimestamp,
  listOpenQuestions,
  questionCollection,
  questionSchema,
  type Question,
} from '@sorrel/domain';
import { v4 as createUuid } from 'uuid';

import type { UserSession } from './userSession';

export async function addQuestion(
  { records }: UserSession,
  input: Pick<Question, 'id' | 'text' | 'appointmentId'>,
  now: Date,
): Promise<void> {
  const createdAt = now.toISOString();
  const question = { ...input, isAnswered: false, createdAt, updatedAt: createdAt };
  await records.saveRecord(questionCollection, questionSchema.validateSync(question));
}

/** Does nothing when an open question already has this `text`. */
export async function addQuestionForNextAppointment(
  session: UserSession,
  text: string,
  now: Date,
): Promise<void> {
  const questions = await session.records.listRecords(questionCollection);
  if (listOpenQuestions(questions).some(question => question.text === text.trim())) {
    return;
  }
  const nextAppointment = findNextAppointment(await session.records.listRecords(appointmentCollection), now);
  await addQuestion(session, { id: createUuid(), text, appointmentId: nextAppointment?.id ?? null }, now);
}

/** `question` is a stored question with changed fields. */
export function updateQuestion({ records }: UserSession, question: Question, now: Date): Promise<void> {
  return records.saveRecord(questionCollection, {
    ...question,
    updatedAt: getNextTimestamp(now, question.updatedAt),
  });
}

export function deleteQuestion({ records }: UserSession, question: Question): Promise<void> {
  return records.deleteRecord(questionCollection, question.id);
}
