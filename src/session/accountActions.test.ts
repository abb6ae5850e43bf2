import { appointmentCollection } from '@sorrel/domain';
import { AxiosError } from 'axios';
import noop from 'lodash/noop';
import { describe, expect, it, vi } from 'vitest';

import { TEST_PASSWORD } from '../../dev/server/testAccounts';
import { buildAppointment } from '../../test/support/appointmentFixtures';
import { readArchive } from '../../test/support/ownDataFixtures';
import { setUpStandInBackend } from '../../test/support/standInBackend';
import { deleteAccount, shareExport } from './accountActions';

const { server, addPhone, createUserWithPhone } = await setUpStandInBackend();

describe('shareExport', () => {
  async function exportFromPhone({ device, session }) {
    let archive;
    async function shareDownload({ url, headers }) {
      const response = await fetch(url, { headers });
      archive = readArchive(new Uint8Array(await response.arrayBuffer()));
    }
    const controls = { signal: new AbortController().signal, onProgress: noop };
    const result = await shareExport({ ...device, sharing: { shareDownload } }, session, controls);
    return { ...result, archive };
  }

  async function queueAppointment(phone) {
    const appointment = buildAppointment();
    phone.device.isOffline = true;
    await phone.session.records.saveRecord(appointmentCollection, appointment);
    await phone.synchronize();
    phone.device.isOffline = false;
    return appointment;
  }

  it('includes a write that was still queued', async () => {
    const { phone } = await createUserWithPhone();
    const appointment = await queueAppointment(phone);
    const { archive } = await exportFromPhone(phone);
    expect(archive.readJson('data/appointments.json')).toEqual([appointment]);
  });

  it('counts the queued writes that could not be sent', async () => {
    const { phone } = await createUserWithPhone();
    await queueAppointment(phone);
    phone.device.http.interceptors.request.use(config =>
      config.method === 'put' ? Promise.reject(new AxiosError('Network Error')) : config,
    );
    expect((await exportFromPhone(phone)).unsentCount).toBe(1);
  });

  it('succeeds after the access token has expired', async () => {
    const { user, phone } = await createUserWithPhone();
    server.clock.advanceBy({ hours: 1 });
    const { archive } = await exportFromPhone(phone);
    expect(archive.readJson('data/account.json').email).toBe(user.email);
  });

  it('rejects while offline', async () => {
    const { phone } = await createUserWithPhone();
    phone.device.isOffline = true;
    await expect(exportFromPhone(phone)).rejects.toMatchObject({ code: 'unreachable' });
  });
});

describe('deleteAccount', () => {
  const deleteFromPhone = (phone, password = TEST_PASSWORD) =>
    deleteAccount(phone.manager, phone.session, { password });
  const getSessionStatus = phone => phone.manager.getState().status;

  function dropDeletionReply({ device }, { goesOffline }) {
    device.http.interceptors.response.use(response => {
      if (response.config.url === '/me/deletion') {
        device.isOffline = goesOffline;
        throw new AxiosError('Network Error');
      }
      return response;
    });
  }

  async function expectWiped(phone, user) {
    await vi.waitFor(() => expect(getSessionStatus(phone)).toBe('signedOut'));
    expect(await phone.device.localStore.listEntries(`${user.id}/state`, {})).toEqual([]);
    expect(await phone.device.secrets.getSecret('tokens')).toBeUndefined();
  }

  it('wipes the phone', async () => {
    const { user, phone } = await createUserWithPhone();
    await deleteFromPhone(phone);
    await expectWiped(phone, user);
  });

  it('wipes another phone at its next sync', async () => {
    const { user, phone } = await createUserWithPhone();
    const otherPhone = await addPhone(user);
    await deleteFromPhone(phone);
    await otherPhone.synchronize();
    await expectWiped(otherPhone, user);
  });

  it('stays signed in after a wrong password', async () => {
    const { phone } = await createUserWithPhone();
    await expect(deleteFromPhone(phone, 'wrong')).rejects.toMatchObject({ code: 'wrong_password' });
    expect(getSessionStatus(phone)).toBe('signedIn');
  });

  it('is not queued while offline', async () => {
    const { user, phone } = await createUserWithPhone();
    phone.device.isOffline = true;
    await expect(deleteFromPhone(phone)).rejects.toMatchObject({ code: 'unreachable' });
    phone.device.isOffline = false;
    await phone.synchronize();
    expect(await server.stores.users.findById(user.id)).toBeDefined();
  });

  it('succeeds when only the reply is lost', async () => {
    const { user, phone } = await createUserWithPhone();
    dropDeletionReply(phone, { goesOffline: false });
    await deleteFromPhone(phone);
    await expectWiped(phone, user);
  });

  it.each([
    ['a retry', phone => deleteFromPhone(phone)],
    ['the next sync', phone => phone.synchronize()],
  ])('finishes with %s when the connection was lost before the reply', async (_name, contactServer) => {
    const { user, phone } = await createUserWithPhone();
    dropDeletionReply(phone, { goesOffline: true });
    await expect(deleteFromPhone(phone)).rejects.toMatchObject({ code: 'unreachable' });

    phone.device.isOffline = false;
    await contactServer(phone);

    await expectWiped(phone, user);
  });
});
