import { randomUUID } from 'node:crypto';

import {
  addLocalDays,
  appointmentCollection,
  favouriteCollection,
  goalCollection,
  progressCollection,
  questionCollection,
} from '@sorrel/domain';

import { buildAppointment, buildQuestion } from '../support/appointmentFixtures';
import { buildGoal } from '../support/goalFixtures';

const recordIds: string[] = [];
const getRecordId = (index: number) => (recordIds[index] ??= randomUUID());

/** Each builds version `sequence` of record `index`. A later `updatedAt` wins in all of these collections. */
export const RECORD_KINDS = [
  {
    collection: appointmentCollection,
    buildRecord: (index, sequence, updatedAt) =>
      buildAppointment({ id: getRecordId(index), title: `Visit ${sequence}`, updatedAt }),
  },
  {
    collection: questionCollection,
    buildRecord: (index, sequence, updatedAt) =>
      buildQuestion({ id: getRecordId(index), text: `Question ${sequence}`, updatedAt }),
  },
  {
    collection: favouriteCollection,
    buildRecord: (index, sequence, updatedAt) => ({
      contentId: `item-${index}`,
      isFavourite: sequence % 2 === 0,
      updatedAt,
    }),
  },
  {
    collection: progressCollection,
    buildRecord: (index, sequence, updatedAt) => ({
      contentId: `item-${index}`,
      completedAt: null,
      positionSec: sequence,
      updatedAt,
    }),
  },
  {
    collection: goalCollection,
    buildRecord: (index, sequence, updatedAt) =>
      buildGoal({ date: addLocalDays('2024-01-01', index), done: sequence % 2 === 0, toggledAt: updatedAt }),
  },
];

/** Makes writes on phones, and keeps the result that one fault-free device would reach. */
export class MixedWriter {
  private sequence = 0;
  private readonly expectedByCollection = new Map(
    RECORD_KINDS.map(({ collection }) => [collection, new Map()]),
  );

  async writeRecord(phone, { kind: { collection, buildRecord }, recordIndex, isDeletion }) {
    this.sequence += 1;
    const record = buildRecord(recordIndex, this.sequence, new Date(this.sequence * 1000).toISOString());
    const key = collection.getKey(record);
    const expected = this.expectedByCollection.get(collection);

    if (isDeletion && collection.isDeletable) {
      await phone.session.records.deleteRecord(collection, key);
      expected.set(key, null);
    } else {
      await phone.session.records.saveRecord(collection, record);
      expected.set(key, expected.get(key) === null ? null : record);
    }
  }

  listExpectedRecords(collection) {
    const expected = this.expectedByCollection.get(collection);
    return [...expected.keys()].sort().flatMap(key => expected.get(key) ?? []);
  }
}
