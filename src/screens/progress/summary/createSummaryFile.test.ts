import { questionCollection } from '@sorrel/domain';
import { describe, expect, it } from 'vitest';

import { buildQuestion } from '../../../../test/support/appointmentFixtures';
import { SUMMARY_REQUEST } from '../../../../test/support/progressFixtures';
import { readPdfPages } from '../../../../test/support/readPdfPages';
import { setUpStandInBackend } from '../../../../test/support/standInBackend';
import { createSummaryFile } from './createSummaryFile';

const { server, createUserWithPhone } = await setUpStandInBackend();

async function createPhoneWithQueuedQuestion() {
  const { phone } = await createUserWithPhone();
  server.failureSwitch.mode = 'serverError';
  await phone.session.records.saveRecord(questionCollection, buildQuestion({ text: 'Can I fly?' }));
  await phone.synchronize();
  server.failureSwitch.mode = 'none';
  return phone;
}

describe('createSummaryFile', () => {
  it('includes an entry that was still queued', async () => {
    const { session } = await createPhoneWithQueuedQuestion();

    const [page] = await readPdfPages((await createSummaryFile(session, SUMMARY_REQUEST)).content);

    expect(page).toContain('Can I fly?');
  });

  it('rejects while a queued entry cannot be sent', async () => {
    const { session, device } = await createPhoneWithQueuedQuestion();
    device.http.interceptors.request.use(config =>
      config.url === '/questions' ? Promise.reject(new Error('Connection reset')) : config,
    );

    await expect(createSummaryFile(session, SUMMARY_REQUEST)).rejects.toMatchObject({ code: 'unreachable' });
  });
});
