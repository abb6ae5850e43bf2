import { progressCollection } from '@sorrel/domain';
import { describe, expect, it } from 'vitest';

import { setUpStandInBackend } from '../../test/support/standInBackend';
import { completeContent } from './goalActions';
import { savePlaybackPosition } from './playbackActions';

const { server, addPhone, createUserWithPhone } = await setUpStandInBackend();

const contentId = 'slow-breathing';
const savePosition = (phone, positionSec) =>
  savePlaybackPosition(phone.session, { contentId, positionSec }, server.clock.now());
const getPhoneProgress = phone => phone.session.records.findRecord(progressCollection, contentId);
const getServerProgress = async user => (await user.sendRequest('GET', '/progress')).body.items[0];

describe('savePlaybackPosition', () => {
  it('has 420 s after a sync when the server had 60 s and 420 s was reached offline', async () => {
    const { user, phone } = await createUserWithPhone();
    await savePosition(phone, 60);
    await phone.synchronize();
    phone.device.isOffline = true;
    await savePosition(phone, 420);

    phone.device.isOffline = false;
    await phone.synchronize();

    expect((await getServerProgress(user)).positionSec).toBe(420);
    expect((await getPhoneProgress(phone)).positionSec).toBe(420);
  });

  it('keeps a newer position when an older one arrives later from another phone', async () => {
    const { user, phone } = await createUserWithPhone();
    const offlinePhone = await addPhone(user);
    offlinePhone.device.isOffline = true;
    await savePosition(offlinePhone, 420);
    server.clock.advanceBy({ minutes: 5 });
    await savePosition(phone, 60);
    await phone.synchronize();

    offlinePhone.device.isOffline = false;
    await offlinePhone.synchronize();

    expect((await getServerProgress(user)).positionSec).toBe(60);
  });

  it('has 200 s and no completion after a pause and a restart', async () => {
    const { phone } = await createUserWithPhone();
    phone.device.isOffline = true;
    await savePosition(phone, 200.6);
    await phone.restartApp();
    expect(await getPhoneProgress(phone)).toMatchObject({ positionSec: 200, completedAt: null });
  });

  it('keeps the completion during a replay', async () => {
    const { user, phone } = await createUserWithPhone();
    const completedAt = server.clock.now();
    await completeContent(phone.session, { area: 'mind', contentId, minutes: 5 }, completedAt);
    await savePosition(phone, 30);
    await phone.synchronize();
    expect(await getServerProgress(user)).toMatchObject({
      positionSec: 30,
      completedAt: completedAt.toISOString(),
    });
  });
});
