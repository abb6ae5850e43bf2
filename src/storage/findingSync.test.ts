import { describe, expect, it, vi } from 'vitest';

import { setUpStandInBackend } from '../../test/support/standInBackend';
import { buildUpload, createBlankImage, uploadFinding } from '../../test/support/walletFixtures';

const { server, addPhone, createUserWithPhone } = await setUpStandInBackend();

const { imageData } = await buildUpload();
const thumbnailData = (await createBlankImage(6, 8).jpeg().toBuffer()).toString('base64');
const details = { title: 'Blood test', date: '2027-01-04', note: '' };

const listPhoneFindings = phone => phone.session.findings.listFindings();
const listServerFindings = async user => (await user.sendRequest('GET', '/findings')).body.items;
const editTitle = (phone, finding, title) =>
  phone.session.findings.editFinding(finding, { ...details, title }, server.clock.now());

/** An offline phone with one queued upload. */
async function setUpQueuedFinding(image = { imageData, thumbnailData }) {
  const { user, phone } = await createUserWithPhone();
  phone.device.isOffline = true;
  await phone.session.findings.addFinding(details, image, server.clock.now());
  return { user, phone, finding: (await listPhoneFindings(phone))[0] };
}

/** A phone that has pulled one finding, but not its full image. */
async function setUpPulledFinding() {
  const { user, phone } = await createUserWithPhone();
  const finding = await uploadFinding(user);
  await phone.synchronize();
  return { user, phone, finding };
}

/** Reconnects, syncs and returns the requests of that sync. */
async function reconnectPhone(phone) {
  await phone.synchronize();
  const request = vi.spyOn(phone.device.http, 'request');
  phone.device.isOffline = false;
  await phone.synchronize();
  return request.mock.calls.map(([{ method = 'GET', url }]) => `${method} ${url}`);
}

async function listStoredImages({ session: { tables } }) {
  return [...(await tables.listEntries('findingImages')), ...(await tables.listEntries('outboxAttachments'))];
}

describe('a finding added offline', () => {
  it('is listed as waiting after a restart', async () => {
    const { phone } = await setUpQueuedFinding();
    await phone.restartApp();
    expect(await listPhoneFindings(phone)).toMatchObject([
      { ...details, thumbnailData, uploadStatus: 'waiting' },
    ]);
  });

  it('opens its full image', async () => {
    const { phone, finding } = await setUpQueuedFinding();
    expect(await phone.session.findings.loadImage(finding.id)).toBe(imageData);
  });

  it('keeps image data out of the outbox entries', async () => {
    const { phone } = await setUpQueuedFinding();
    const jpegPrefix = imageData.slice(0, 8);
    expect(JSON.stringify(phone.session.outbox.listEntries())).not.toContain(jpegPrefix);
  });

  it('is pushed after a later write without an image', async () => {
    const { phone } = await setUpQueuedFinding();
    await phone.session.account.updateProfile({ fitnessLevel: 3 });
    expect(await reconnectPhone(phone)).toEqual([
      'PATCH /me/profile',
      'POST /findings',
      'GET /sync',
      'GET /findings',
    ]);
  });

  it('does not block the pull while it keeps failing', async () => {
    const { user, phone } = await setUpQueuedFinding();
    await user.sendRequest('PATCH', '/me/profile', { precautions: ['port_or_picc'] });
    phone.device.http.interceptors.request.use(config => {
      server.failureSwitch.mode = config.method === 'post' ? 'serverError' : 'none';
      return config;
    });
    await reconnectPhone(phone);
    expect(phone.session.account.getAccount().profile.precautions).toEqual(['port_or_picc']);
  });

  it('reaches the server with its later edit', async () => {
    const { user, phone, finding } = await setUpQueuedFinding();
    await editTitle(phone, finding, 'Edited');
    await reconnectPhone(phone);
    expect(await listServerFindings(user)).toMatchObject([{ title: 'Edited' }]);
  });

  it('is never uploaded once deleted', async () => {
    const { phone, finding } = await setUpQueuedFinding();
    await editTitle(phone, finding, 'Edited');
    await phone.session.findings.deleteFinding(finding.id);
    expect(await reconnectPhone(phone)).toEqual([
      `DELETE /findings/${finding.id}`,
      'GET /sync',
      'GET /findings',
    ]);
    expect(await listStoredImages(phone)).toEqual([]);
  });

  it('is stored once when the reply to its upload is lost', async () => {
    const { user, phone } = await setUpQueuedFinding();
    server.failureSwitch.mode = 'dropReply';
    await reconnectPhone(phone);
    server.failureSwitch.mode = 'none';
    await phone.synchronize();
    expect(await listServerFindings(user)).toHaveLength(1);
    expect(await listPhoneFindings(phone)).toMatchObject([{ uploadStatus: 'uploaded' }]);
  });

  it('is dropped without a refusal when it was deleted elsewhere before the retry', async () => {
    const { user, phone, finding } = await setUpQueuedFinding();
    await user.sendRequest('DELETE', `/findings/${finding.id}`);
    await reconnectPhone(phone);
    expect(await listPhoneFindings(phone)).toEqual([]);
    expect(phone.session.outbox.listEntries()).toEqual([]);
  });

  it('is accepted after the licence has expired', async () => {
    const { user, phone } = await setUpQueuedFinding();
    server.clock.advanceBy({ days: 91 });
    await reconnectPhone(phone);
    expect(await listServerFindings(user)).toHaveLength(1);
  });

  it('stays on the phone when the server refuses it', async () => {
    const { phone } = await setUpQueuedFinding({ imageData: 'AAAA', thumbnailData });
    await reconnectPhone(phone);
    expect(await listPhoneFindings(phone)).toMatchObject([{ uploadStatus: 'refused' }]);
  });

  it('leaves no image and no edit behind when its upload is discarded', async () => {
    const { phone, finding } = await setUpQueuedFinding();
    const { outbox } = phone.session;
    await editTitle(phone, finding, 'Edited');
    await outbox.removeEntry(outbox.listEntries()[0]);
    await reconnectPhone(phone);
    expect([...outbox.listEntries(), ...(await listStoredImages(phone))]).toEqual([]);
  });
});

describe('a finding from the server', () => {
  it('is listed without downloading its full image', async () => {
    const { phone, finding } = await setUpPulledFinding();
    expect(await listPhoneFindings(phone)).toEqual([{ ...finding, uploadStatus: 'uploaded' }]);
    expect(await listStoredImages(phone)).toEqual([]);
  });

  it('adds no request to a sync with nothing new', async () => {
    const { phone } = await setUpPulledFinding();
    expect(await reconnectPhone(phone)).toEqual(['GET /sync']);
  });

  it('opens offline after a restart once it has been seen', async () => {
    const { phone, finding } = await setUpPulledFinding();
    const expectedImageData = await phone.session.findings.loadImage(finding.id);
    phone.device.isOffline = true;
    await phone.restartApp();
    expect(await phone.session.findings.loadImage(finding.id)).toBe(expectedImageData);
  });

  it('disappears at once when deleted offline', async () => {
    const { phone, finding } = await setUpPulledFinding();
    phone.device.isOffline = true;
    await phone.session.findings.deleteFinding(finding.id);
    expect(await listPhoneFindings(phone)).toEqual([]);
  });

  it('is removed with its image when another device deletes it', async () => {
    const { user, phone, finding } = await setUpPulledFinding();
    await phone.session.findings.loadImage(finding.id);
    await user.sendRequest('DELETE', `/findings/${finding.id}`);
    await phone.synchronize();
    expect([...(await listPhoneFindings(phone)), ...(await listStoredImages(phone))]).toEqual([]);
  });

  it('keeps the later of two edits, whichever arrives last', async () => {
    const { user, phone, finding } = await setUpPulledFinding();
    const otherPhone = await addPhone(user);
    phone.device.isOffline = true;
    await editTitle(phone, finding, 'Earlier');
    server.clock.advanceBy({ minutes: 1 });
    await editTitle(otherPhone, finding, 'Later');
    await otherPhone.synchronize();
    await reconnectPhone(phone);
    expect(await listPhoneFindings(phone)).toMatchObject([{ title: 'Later' }]);
  });
});
