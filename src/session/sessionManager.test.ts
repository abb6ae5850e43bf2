import { goalCollection } from '@sorrel/domain';
import times from 'lodash/times';
import { describe, expect, it, vi } from 'vitest';

import { eraseUser } from '../../server/src/features/deletion/eraseUser';
import { startSession } from '../../server/src/features/sessions/sessions';
import { buildGoal } from '../../test/support/goalFixtures';
import { createMemoryLocalStore } from '../../test/support/memoryLocalStore';
import { setUpStandInBackend } from '../../test/support/standInBackend';
import { createUser } from '../../test/support/testServer';
import { SessionManager } from './sessionManager';

const { server, createUserWithPhone } = await setUpStandInBackend();

describe('SessionManager', () => {
  it('restores a session without a connection', async () => {
    const { user, phone } = await createUserWithPhone();
    phone.device.isOffline = true;
    await phone.restartApp();
    expect(phone.session.account.getAccount().profile).toEqual(user.profile);
  });

  it('opens no session when it is disposed during the restore', async () => {
    const { phone } = await createUserWithPhone();
    const manager = new SessionManager(phone.device);

    const pendingRestore = manager.restoreSession();
    manager.dispose();
    await pendingRestore;

    expect(manager.getState()).toEqual({ status: 'loading' });
  });

  it('opens no session for a sign-in that completes after it is disposed', async () => {
    const { user, phone } = await createUserWithPhone();
    const manager = new SessionManager(phone.device);

    manager.dispose();
    await manager.signIn(await startSession(server, user.id));

    expect(manager.getState()).toEqual({ status: 'loading' });
  });

  it('refreshes once when five requests get 401 together', async () => {
    const { user, phone } = await createUserWithPhone();
    const requestedUrls = [];
    phone.device.http.interceptors.request.use(config => {
      requestedUrls.push(config.url);
      return config;
    });
    server.clock.advanceBy({ hours: 1 });

    const accounts = await Promise.all(times(5, () => phone.session.api.requestBody({ url: '/me' })));

    expect(accounts.map(account => account.id)).toEqual(times(5, () => user.id));
    expect(requestedUrls.filter(url => url === '/auth/refresh')).toHaveLength(1);
  });

  it('stays signed in when the reply to a refresh is lost', async () => {
    const { user, phone } = await createUserWithPhone();
    server.clock.advanceBy({ hours: 1 });
    const interceptor = phone.device.http.interceptors.request.use(config => {
      server.failureSwitch.mode = config.url === '/auth/refresh' ? 'dropReply' : 'none';
      return config;
    });
    await expect(phone.session.api.requestBody({ url: '/me' })).rejects.toMatchObject({
      code: 'unreachable',
    });
    phone.device.http.interceptors.request.eject(interceptor);
    server.failureSwitch.mode = 'none';

    expect(await phone.session.api.requestBody({ url: '/me' })).toMatchObject({ id: user.id });
  });

  it('wipes tokens that the keychain kept across a reinstall', async () => {
    const { phone } = await createUserWithPhone();
    phone.device.localStore = createMemoryLocalStore();
    await phone.restartApp();

    expect(phone.manager.getState().status).toBe('signedOut');
    expect(await phone.device.secrets.getSecret('tokens')).toBeUndefined();
  });

  it('asks for sign-in when the keychain cannot be read', async () => {
    const { phone } = await createUserWithPhone();
    phone.device.secrets.getSecret = () => Promise.reject(new Error('Could not decrypt data'));
    await phone.restartApp();
    expect(phone.manager.getState().status).toBe('interrupted');
  });

  it('keeps queued writes when the server ends the session', async () => {
    const { user, phone } = await createUserWithPhone();
    await server.stores.sessions.deleteByUser(user.id);
    await phone.session.records.saveRecord(goalCollection, buildGoal());
    await expect.poll(() => phone.manager.getState().status, { timeout: 30_000 }).toBe('interrupted');

    await phone.manager.signIn(await startSession(server, user.id));
    await phone.synchronize();

    expect((await user.sendRequest('GET', '/goals')).body.items).toEqual([buildGoal()]);
  });

  it("wipes an interrupted user's data when another user signs in", async () => {
    const { user, phone } = await createUserWithPhone();
    await phone.manager.interruptSession();
    await phone.manager.signIn(await startSession(server, (await createUser(server)).id));
    expect(await phone.device.localStore.listEntries(`${user.id}/state`, {})).toEqual([]);
  });

  it("keeps an interrupted user's queued writes when another user signs in", async () => {
    const { user, phone } = await createUserWithPhone();
    phone.device.isOffline = true;
    await phone.session.records.saveRecord(goalCollection, buildGoal());
    await phone.manager.interruptSession();
    await phone.manager.signIn(await startSession(server, (await createUser(server)).id));
    expect(await phone.device.localStore.listEntries(`${user.id}/outbox`, {})).toHaveLength(1);
  });

  it('signs out on a retry after the wipe has failed', async () => {
    const { phone } = await createUserWithPhone();
    vi.spyOn(phone.device.localStore, 'deleteTables').mockRejectedValueOnce(new Error('Disk full'));
    await expect(phone.manager.signOut()).rejects.toThrow('Disk full');
    await phone.manager.signOut();
    expect(phone.manager.getState().status).toBe('signedOut');
  });

  it("wipes the user's data at sign-out", async () => {
    const { user, phone } = await createUserWithPhone();
    await phone.manager.signOut();
    expect(await phone.device.localStore.listEntries(`${user.id}/state`, {})).toEqual([]);
  });
});

describe('SessionManager.wipeDeletedAccounts', () => {
  /** The phone holds one queued write, one media file and one reminder. */
  async function createInterruptedPhone() {
    const { user, phone } = await createUserWithPhone();
    const { device } = phone;
    device.isOffline = true;
    await phone.session.records.saveRecord(goalCollection, buildGoal());
    await phone.session.media.cacheMedia('/media/clip.mp4');
    await phone.session.reminders.requestReconciliation();
    await phone.synchronize();
    await phone.manager.interruptSession();
    await device.notifier.schedule('reminder', new Date(2028, 0, 1), 'Title', 'Body');
    await phone.restartApp();
    device.isOffline = false;
    const listEntries = (table: string) => device.localStore.listEntries(`${user.id}/${table}`, {});
    return { user, phone, listEntries };
  }

  it.each(['state', 'outbox'])('wipes the %s table of a deleted account', async table => {
    const { user, phone, listEntries } = await createInterruptedPhone();
    await eraseUser(server.stores, user.id);
    await phone.manager.wipeDeletedAccounts();
    expect(await listEntries(table)).toEqual([]);
  });

  it('deletes the media of a deleted account', async () => {
    const { user, phone } = await createInterruptedPhone();
    await eraseUser(server.stores, user.id);
    await phone.manager.wipeDeletedAccounts();
    expect(await phone.device.fileCache.listFiles()).toEqual([]);
  });

  it('cancels the reminders of a deleted account', async () => {
    const { user, phone } = await createInterruptedPhone();
    await eraseUser(server.stores, user.id);
    await phone.manager.wipeDeletedAccounts();
    expect(await phone.device.notifier.listScheduledIds()).toEqual([]);
  });

  it('wipes only the deleted account while another user is signed in', async () => {
    const { user, phone, listEntries } = await createInterruptedPhone();
    await phone.manager.signIn(await startSession(server, (await createUser(server)).id));
    await eraseUser(server.stores, user.id);
    await phone.manager.wipeDeletedAccounts();
    expect(await listEntries('outbox')).toEqual([]);
    expect(await phone.device.fileCache.listFiles()).toHaveLength(1);
  });

  it('keeps the queued writes of a live account', async () => {
    const { phone, listEntries } = await createInterruptedPhone();
    await phone.manager.wipeDeletedAccounts();
    expect(await listEntries('outbox')).toHaveLength(1);
  });

  it('keeps the queued writes when the database lacks an account that was not erased', async () => {
    const { user, phone, listEntries } = await createInterruptedPhone();
    await server.stores.users.deleteById(user.id);
    await phone.manager.wipeDeletedAccounts();
    expect(await listEntries('outbox')).toHaveLength(1);
  });

  it('keeps the queued writes when the server is unreachable', async () => {
    const { phone, listEntries } = await createInterruptedPhone();
    phone.device.isOffline = true;
    await expect(phone.manager.wipeDeletedAccounts()).rejects.toMatchObject({ code: 'unreachable' });
    expect(await listEntries('outbox')).toHaveLength(1);
  });
});
