import { randomUUID } from 'node:crypto';

import { appointmentCollection, questionCollection } from '@sorrel/domain';
import { describe, expect, it } from 'vitest';

import { buildAppointment, buildQuestion, buildSeries } from '../../test/support/appointmentFixtures';
import { setUpStandInBackend } from '../../test/support/standInBackend';
import { addAppointments, deleteAppointments, editAppointment } from './appointmentActions';

const { server, addPhone, createUserWithPhone } = await setUpStandInBackend();

const listAppointments = phone => phone.session.records.listRecords(appointmentCollection);

function renameAppointment(phone, appointment, title) {
  return editAppointment(
    phone.session,
    { appointment, changes: { title }, includesFollowing: false },
    server.clock.now(),
  );
}

describe('appointment actions', () => {
  it('stores a series once when its draft is saved twice', async () => {
    const { user, phone } = await createUserWithPhone();
    const repeat = { frequency: 'weekdays', occurrenceCount: 5 };
    const draft = { draftId: randomUUID(), fields: buildAppointment(), repeat };
    await addAppointments(phone.session, draft, server.clock.now());
    await addAppointments(phone.session, draft, server.clock.now());
    await phone.synchronize();

    expect((await user.sendRequest('GET', '/appointments')).body.items).toHaveLength(5);
  });

  it('leaves no appointment after one is created, edited and deleted offline', async () => {
    const { user, phone } = await createUserWithPhone();
    phone.device.isOffline = true;
    const draft = { draftId: randomUUID(), fields: buildAppointment(), repeat: null };
    await addAppointments(phone.session, draft, server.clock.now());
    const [appointment] = await listAppointments(phone);
    await renameAppointment(phone, appointment, 'Scan');
    await deleteAppointments(phone.session, [appointment]);

    phone.device.isOffline = false;
    await phone.restartApp();
    await phone.synchronize();

    expect(phone.session.outbox.listEntries()).toEqual([]);
    expect((await user.sendRequest('GET', '/appointments')).body.items).toEqual([]);
    expect(await listAppointments(phone)).toEqual([]);
  });

  it("does not restore a deleted appointment with another phone's later edit", async () => {
    const { user, phone } = await createUserWithPhone();
    const appointment = buildAppointment();
    await user.sendRequest('PUT', '/appointments', appointment);
    const otherPhone = await addPhone(user);
    await deleteAppointments(phone.session, [appointment]);
    await phone.synchronize();

    await renameAppointment(otherPhone, appointment, 'Scan');
    await otherPhone.synchronize();

    expect(await listAppointments(otherPhone)).toEqual([]);
  });

  it('edits one occurrence without the following', async () => {
    const { phone } = await createUserWithPhone();
    const series = buildSeries({}, { frequency: 'weekdays', occurrenceCount: 3 });
    await phone.session.records.saveRecords(appointmentCollection, series);
    await renameAppointment(phone, series[0], 'Scan');

    const renamed = (await listAppointments(phone)).filter(({ title }) => title === 'Scan');
    expect(renamed).toMatchObject([{ id: series[0].id }]);
  });

  it('keeps only the open questions of a deleted appointment', async () => {
    const { session } = (await createUserWithPhone()).phone;
    const appointment = buildAppointment();
    const openQuestion = buildQuestion({ appointmentId: appointment.id });
    const answeredQuestion = buildQuestion({ appointmentId: appointment.id, isAnswered: true });
    await session.records.saveRecords(questionCollection, [openQuestion, answeredQuestion]);
    await deleteAppointments(session, [appointment]);

    expect(await session.records.listRecords(questionCollection)).toEqual([openQuestion]);
  });
});
