import { randomUUID } from 'node:crypto';

import { MAX_FINDING_COUNT, MAX_IMAGE_DATA_LENGTH } from '@sorrel/domain';
import times from 'lodash/times';
import { beforeAll, describe, expect, it } from 'vitest';

import { describeApi } from '../../../../test/support/describeApi';
import { createUser } from '../../../../test/support/testServer';
import { buildUpload, readImageMetadata, uploadFinding } from '../../../../test/support/walletFixtures';
import { FindingCipher } from './findingCipher';
import { listFindings } from './readFindings';

const edit = { title: 'Edited', date: '2027-01-05', note: 'New note', editedAt: '2027-01-11T09:00:00.000Z' };
const listItems = async user => (await user.sendRequest('GET', '/findings')).body.items;

describeApi('findings', server => {
  it('lists a finding with its thumbnail only', async () => {
    const user = await createUser(server);
    const { id } = await uploadFinding(user, { note: 'Ask about iron' });
    expect(await listItems(user)).toEqual([
      {
        id,
        title: 'Blood test',
        date: '2027-01-04',
        note: 'Ask about iron',
        thumbnailData: expect.any(String),
        createdAt: expect.any(String),
        editedAt: null,
      },
    ]);
  });

  it('returns the full image, also for an upper-case id', async () => {
    const user = await createUser(server);
    await uploadFinding(user, { id: randomUUID().toUpperCase() });
    const [{ id }] = await listItems(user);
    const { body } = await user.sendRequest('GET', `/findings/${id}`);
    expect(await readImageMetadata(body.imageData)).toMatchObject({ format: 'jpeg', width: 60, height: 80 });
  });

  it.each([MAX_IMAGE_DATA_LENGTH + 1, 3_000_000])('refuses imageData of length %i', async length => {
    const user = await createUser(server);
    const response = await user.sendRequest(
      'POST',
      '/findings',
      await buildUpload({ imageData: 'A'.repeat(length) }),
    );
    expect(response).toMatchObject({
      status: 413,
      body: { code: 'image_too_large', message: 'Image too large' },
    });
  });

  it('stores parallel uploads of one id once', async () => {
    const user = await createUser(server);
    const id = randomUUID();
    await Promise.all(times(4, () => uploadFinding(user, { id })));
    expect(await listItems(user)).toHaveLength(1);
  });

  it('keeps an edit when the upload is retried', async () => {
    const user = await createUser(server);
    const { id } = await uploadFinding(user);
    await user.sendRequest('PATCH', `/findings/${id}`, edit);
    await uploadFinding(user, { id });
    expect(await listItems(user)).toMatchObject([edit]);
  });

  it('does not restore a deleted finding when the upload is retried', async () => {
    const user = await createUser(server);
    const { id } = await uploadFinding(user);
    await user.sendRequest('DELETE', `/findings/${id}`);
    const { body } = await user.sendRequest('POST', '/findings', await buildUpload({ id }));
    expect(body.code).toBe('finding_deleted');
    expect(await listItems(user)).toEqual([]);
  });

  it('erases the image of a deleted finding', async () => {
    const user = await createUser(server);
    const { id } = await uploadFinding(user);
    await user.sendRequest('DELETE', `/findings/${id}`);
    expect(await server.stores.findings.findImage(user.id, id)).toBeUndefined();
  });

  it('lists only the changes after a cursor', async () => {
    const user = await createUser(server);
    await uploadFinding(user);
    const deleted = await uploadFinding(user);
    const { cursor } = (await user.sendRequest('GET', '/findings')).body;
    await user.sendRequest('DELETE', `/findings/${deleted.id}`);
    const added = await uploadFinding(user);
    const { body } = await user.sendRequest('GET', `/findings?cursor=${cursor}`);
    expect(body).toMatchObject({ items: [added], deletedIds: [deleted.id], hasMore: false });
  });

  describe('a full wallet', () => {
    let user;

    beforeAll(async () => {
      user = await createUser(server);
      const finding = await uploadFinding(user);
      const cipher = new FindingCipher(server.settings.secretKey, user.id);
      await server.stores.runTransaction(user.id, async ({ findings }) => {
        for (let revision = 1; revision < MAX_FINDING_COUNT; revision += 1) {
          const row = cipher.encryptFinding({ ...finding, id: randomUUID() });
          await findings.upsert({ ...row, userId: user.id, revision: String(revision) });
        }
      });
    });

    it('refuses another upload', async () => {
      const { body } = await user.sendRequest('POST', '/findings', await buildUpload());
      expect(body.code).toBe('wallet_full');
    });

    it('is listed completely across pages', async () => {
      expect(await listFindings(server, user.id)).toHaveLength(MAX_FINDING_COUNT);
    });
  });
});
