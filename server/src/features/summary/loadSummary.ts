import { TZDate } from '@date-fns/tz';
import {
  activityCollection,
  appointmentCollection,
  buildDayLogs,
  checkInCollection,
  getTrailingPeriod,
  goalCollection,
  listOpenQuestions,
  questionCollection,
  toDateKeyRange,
  toLocalDate,
  type Collection,
  type DayLog,
  type KeyRange,
  type Period,
  type SummaryRequest,
  type TherapyPhase,
} from '@sorrel/domain';
import uniq from 'lodash/uniq';

import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';

export interface Summary {
  createdAt: Date;
  patientName: string;
  period: Period;
  therapies: TherapyPhase[];
  days: DayLog[];
  questions: string[];
}

export async function loadSummary(
  { stores, clock }: Dependencies,
  userId: string,
  { today, weekCount, timeZone, patientName }: SummaryRequest,
): Promise<Summary> {
  function listRecords<Value>(collection: Collection<Value>, range: KeyRange = {}): Promise<Value[]> {
    return stores.records.listValues(userId, collection.name, range) as Promise<Value[]>;
  }

  const period = getTrailingPeriod(today, weekCount);
  const dateRange = toDateKeyRange(period.firstDate, period.lastDate);
  const [user, goals, activities, checkIns, appointments, questions] = await Promise.all([
    stores.users.findById(userId),
    listRecords(goalCollection, dateRange),
    listRecords(activityCollection, dateRange),
    listRecords(checkInCollection, dateRange),
    listRecords(appointmentCollection),
    listRecords(questionCollection),
  ]);
  if (!user) {
    throw new ApiError('unauthenticated');
  }

  return {
    createdAt: clock.now(),
    patientName,
    period,
    therapies: user.profile ? uniq([user.profile.therapyPhase, ...user.profile.otherTherapies]) : [],
    days: buildDayLogs({ goals, activities, checkIns, appointments }, period, ({ startsAt }) =>
      toLocalDate(new TZDate(startsAt, timeZone)),
    ),
    questions: listOpenQuestions(questions).map(question => question.text),
  };
}
