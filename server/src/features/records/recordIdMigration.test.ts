import { appointmentCollection } from '@sorrel/domain';
import { sql } from 'kysely';
import times from 'lodash/times';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { buildAppointment, buildQuestion } from '../../../../test/support/appointmentFixtures';
import { buildShoppingItem } from '../../../../test/support/recipeFixtures';
import { signInOnNewPhone } from '../../../../test/support/testPhone';
import { createUser, startPostgresServer } from '../../../../test/support/testServer';
import { migrateDatabase } from '../../database/migrate';

const LOWER_CASE_ID = 'abcdef12-3456-4abc-8def-1234567890ab';
const UPPER_CASE_ID = 'ABCDEF12-3456-4ABC-8DEF-1234567890AB';
const MIXED_CASE_ID = 'ABCDEF12-3456-4abc-8def-1234567890ab';
const LATER_TIMESTAMP = '2027-01-12T09:00:00.000Z';

const server = await startPostgresServer();
afterAll(() => server.close());

/** Bypasses request validation, which lower-cases UUIDs. A null `value` is a tombstone. */
function insertRow(user, collection, key, value) {
  return server.stores.records.compareAndSet(user.id, { collection, key, value }, undefined, new Date());
}

function insertAppointment(user, overrides) {
  const appointment = buildAppointment(overrides);
  return insertRow(user, 'appointments', appointment.id, appointment);
}

async function runMigration() {
  await sql`delete from kysely_migration where name = '0023_lower_case_record_ids'`.execute(server.database);
  await migrateDatabase(server.database);
}

async function listRecords(user, collection) {
  return (await user.sendRequest('GET', `/${collection}`)).body.items;
}

describe.each([
  ['appointments', buildAppointment({ id: UPPER_CASE_ID })],
  ['questions', buildQuestion({ id: UPPER_CASE_ID })],
  ['shopping-items', buildShoppingItem({ id: UPPER_CASE_ID })],
])('a migrated record of %s', (collection, record) => {
  async function createMigratedUser() {
    const user = await createUser(server);
    await insertRow(user, collection, UPPER_CASE_ID, record);
    await runMigration();
    return user;
  }

  it('differs only in the case of its id', async () => {
    const user = await createMigratedUser();
    expect(await listRecords(user, collection)).toEqual([{ ...record, id: LOWER_CASE_ID }]);
  });

  it('can be edited', async () => {
    const user = await createMigratedUser();
    await user.sendRequest('PUT', `/${collection}`, { ...record, updatedAt: LATER_TIMESTAMP });
    expect(await listRecords(user, collection)).toMatchObject([{ updatedAt: LATER_TIMESTAMP }]);
  });

  it('can be deleted', async () => {
    const user = await createMigratedUser();
    await user.sendRequest('DELETE', `/${collection}/${UPPER_CASE_ID}`);
    expect(await listRecords(user, collection)).toEqual([]);
  });
});

describe('the migration 0023_lower_case_record_ids', () => {
  it('lower-cases the appointmentId of a question whose own id is in lower case', async () => {
    const user = await createUser(server);
    const question = buildQuestion({ appointmentId: UPPER_CASE_ID });
    await insertRow(user, 'questions', question.id, question);
    await runMigration();
    expect(await listRecords(user, 'questions')).toEqual([{ ...question, appointmentId: LOWER_CASE_ID }]);
  });

  it('lower-cases the id of a series', async () => {
    const user = await createUser(server);
    await insertAppointment(user, { series: { id: UPPER_CASE_ID, frequency: 'weekly' } });
    await runMigration();
    const [{ series }] = await listRecords(user, 'appointments');
    expect(series).toEqual({ id: LOWER_CASE_ID, frequency: 'weekly' });
  });

  it('merges spellings that have the same content', async () => {
    const user = await createUser(server);
    await insertAppointment(user, { id: UPPER_CASE_ID, updatedAt: LATER_TIMESTAMP });
    await insertAppointment(user, { id: LOWER_CASE_ID });
    await runMigration();
    expect(await listRecords(user, 'appointments')).toEqual([
      buildAppointment({ id: LOWER_CASE_ID, updatedAt: LATER_TIMESTAMP }),
    ]);
  });

  it('keeps a record for each spelling that has different content', async () => {
    const user = await createUser(server);
    await insertAppointment(user, { id: LOWER_CASE_ID, title: 'A' });
    await insertAppointment(user, { id: UPPER_CASE_ID, title: 'B' });
    await insertAppointment(user, { id: MIXED_CASE_ID, title: 'C' });
    await runMigration();
    const appointments = await listRecords(user, 'appointments');
    expect(appointments.map(({ title }) => title).sort()).toEqual(['A', 'B', 'C']);
  });

  it.each([
    [LOWER_CASE_ID, UPPER_CASE_ID],
    [UPPER_CASE_ID, LOWER_CASE_ID],
  ])('gives the lower-case id to the spelling %s when it was updated last', async (newerId, olderId) => {
    const user = await createUser(server);
    await insertAppointment(user, { id: newerId, title: 'Newer', updatedAt: LATER_TIMESTAMP });
    await insertAppointment(user, { id: olderId, title: 'Older' });
    await runMigration();
    const appointments = await listRecords(user, 'appointments');
    expect(appointments.filter(({ id }) => id === LOWER_CASE_ID)).toMatchObject([{ title: 'Newer' }]);
  });

  it('makes the older spelling deletable under its new id', async () => {
    const user = await createUser(server);
    await insertAppointment(user, { id: LOWER_CASE_ID, title: 'Newer', updatedAt: LATER_TIMESTAMP });
    await insertAppointment(user, { id: UPPER_CASE_ID, title: 'Older' });
    await runMigration();
    const { id } = (await listRecords(user, 'appointments')).find(({ title }) => title === 'Older');
    await user.sendRequest('DELETE', `/appointments/${id}`);
    expect(await listRecords(user, 'appointments')).toMatchObject([{ title: 'Newer' }]);
  });

  it.each([
    [LOWER_CASE_ID, UPPER_CASE_ID],
    [UPPER_CASE_ID, LOWER_CASE_ID],
  ])('keeps the record %s when another spelling is a tombstone', async (liveId, deletedId) => {
    const user = await createUser(server);
    await insertAppointment(user, { id: liveId });
    await insertRow(user, 'appointments', deletedId, null);
    await runMigration();
    expect(await listRecords(user, 'appointments')).toEqual([buildAppointment({ id: LOWER_CASE_ID })]);
  });

  it('keeps a deletion under an upper-case id final', async () => {
    const user = await createUser(server);
    await insertRow(user, 'appointments', UPPER_CASE_ID, null);
    await runMigration();
    await user.sendRequest('PUT', '/appointments', buildAppointment({ id: UPPER_CASE_ID }));
    expect(await listRecords(user, 'appointments')).toEqual([]);
  });

  it('does not merge the records of two users that have the same id', async () => {
    const users = [await createUser(server), await createUser(server)];
    await Promise.all(users.map(user => insertAppointment(user, { id: UPPER_CASE_ID, title: user.email })));
    await runMigration();
    for (const user of users) {
      expect(await listRecords(user, 'appointments')).toMatchObject([
        { id: LOWER_CASE_ID, title: user.email },
      ]);
    }
  });

  it('sends only the new key and then the tombstone of the old key to a synced device', async () => {
    const user = await createUser(server);
    await insertAppointment(user, { id: UPPER_CASE_ID });
    await insertAppointment(user, { title: 'Unaffected' });
    const { cursor } = (await user.sendRequest('GET', '/sync')).body;
    await runMigration();
    expect((await user.sendRequest('GET', `/sync?cursor=${cursor}`)).body.items).toMatchObject([
      { key: LOWER_CASE_ID, value: { id: LOWER_CASE_ID } },
      { key: UPPER_CASE_ID, value: null },
    ]);
  });

  it('gives a later write a revision after the migrated ones, even if the clock is behind', async () => {
    const user = await createUser(server);
    await insertAppointment(user, { id: UPPER_CASE_ID });
    await runMigration();
    const { cursor } = (await user.sendRequest('GET', '/sync')).body;
    const change = { collection: 'questions', key: LOWER_CASE_ID, value: null };
    await server.stores.records.compareAndSet(user.id, change, undefined, new Date(0));
    expect((await user.sendRequest('GET', `/sync?cursor=${cursor}`)).body.items).toEqual([change]);
  });
});

describe('a phone that has pulled an upper-case key', () => {
  const editedAppointment = buildAppointment({
    id: UPPER_CASE_ID,
    title: 'Edited',
    updatedAt: LATER_TIMESTAMP,
  });

  async function createPhoneAndMigrate(appointmentIds) {
    const user = await createUser(server);
    for (const id of appointmentIds) {
      await insertAppointment(user, { id });
    }
    const phone = await signInOnNewPhone(server, user.id);
    onTestFinished(() => phone.terminateApp());
    await runMigration();
    return phone;
  }

  async function listSyncedAppointments(phone) {
    await phone.synchronize();
    return phone.session.records.listRecords(appointmentCollection);
  }

  it('lists each record once when the changes span two sync pages', async () => {
    const ids = times(300, index => UPPER_CASE_ID.slice(0, -3) + String(index).padStart(3, '0'));
    const appointments = await listSyncedAppointments(await createPhoneAndMigrate(ids));
    expect(appointments.map(({ id }) => id)).toEqual(ids.map(id => id.toLowerCase()));
  });

  it('applies an edit that it pushes before it pulls the new key', async () => {
    const phone = await createPhoneAndMigrate([UPPER_CASE_ID]);
    await phone.session.records.saveRecord(appointmentCollection, editedAppointment);
    expect(await listSyncedAppointments(phone)).toEqual([{ ...editedAppointment, id: LOWER_CASE_ID }]);
  });

  it('applies an edit that it pushes after it has pulled the new key', async () => {
    const phone = await createPhoneAndMigrate([UPPER_CASE_ID]);
    await phone.synchronize();
    await phone.session.records.saveRecord(appointmentCollection, editedAppointment);
    expect(await listSyncedAppointments(phone)).toEqual([{ ...editedAppointment, id: LOWER_CASE_ID }]);
  });
});
