import { expect, it } from 'vitest';

import { buildAppointment, buildQuestion } from '../../../../test/support/appointmentFixtures';
import { buildCheckIn } from '../../../../test/support/checkInFixtures';
import { describeApi } from '../../../../test/support/describeApi';
import { buildActivity, buildDoneGoal, SUMMARY_REQUEST } from '../../../../test/support/progressFixtures';
import { readPdfPages } from '../../../../test/support/readPdfPages';
import { createUser } from '../../../../test/support/testServer';

function requestSummary(user, overrides = {}) {
  return user.sendRequest('POST', '/summary', { ...SUMMARY_REQUEST, ...overrides });
}

async function readSummaryText(user, overrides = {}) {
  const { body } = await requestSummary(user, overrides);
  return (await readPdfPages(Buffer.from(body.data, 'base64'))).join(' ');
}

describeApi('POST /summary', server => {
  it('includes only the check-ins of the period', async () => {
    const user = await createUser(server);
    for (const date of ['2026-12-28', '2026-12-29', '2027-01-11', '2027-01-12']) {
      await user.sendRequest('PUT', '/check-ins', buildCheckIn({ date, hasWarningSign: true }));
    }

    expect(await readSummaryText(user)).toContain('keep fluids down: 29 Dec, 11 Jan Exercise');
  });

  it('counts a done goal and its activity once', async () => {
    const user = await createUser(server);
    await user.sendRequest('PUT', '/goals', buildDoneGoal());
    await user.sendRequest('PUT', '/goals', buildDoneGoal({ date: '2027-01-10', minutes: 3 }));
    await user.sendRequest('PUT', '/activities', buildActivity());

    expect(await readSummaryText(user)).toContain('8 minutes in total, on 2 days');
  });

  it.each([
    ['America/Los_Angeles', '5 Jan'],
    ['Pacific/Auckland', '6 Jan'],
  ])('dates a treatment in %s', async (timeZone, expectedDate) => {
    const user = await createUser(server);
    const infusion = buildAppointment({ type: 'chemotherapy', startsAt: '2027-01-05T21:00:00.000Z' });
    await user.sendRequest('PUT', '/appointments', infusion);

    expect(await readSummaryText(user, { timeZone })).toContain(`Chemotherapy: ${expectedDate}`);
  });

  it('lists only open questions', async () => {
    const user = await createUser(server);
    await user.sendRequest('PUT', '/questions', buildQuestion({ text: 'Can I swim?' }));
    await user.sendRequest('PUT', '/questions', buildQuestion({ text: 'Can I drive?', isAnswered: true }));

    expect((await readSummaryText(user)).match(/Can I \w+/g)).toEqual(['Can I swim']);
  });

  it("excludes another user's records", async () => {
    const otherUser = await createUser(server);
    await otherUser.sendRequest('PUT', '/questions', buildQuestion({ text: 'Can I swim?' }));

    expect(await readSummaryText(await createUser(server))).not.toContain('Can I swim?');
  });

  it('omits the community nickname', async () => {
    const user = await createUser(server);
    expect(await readSummaryText(user)).not.toContain(user.profile.nickname);
  });

  it.each([
    ['weekCount', 3],
    ['today', '2027-02-30'],
    ['today', '9999-12-31'],
    ['timeZone', 'Europe/Nowhere'],
    ['patientName', 'x'.repeat(81)],
  ])('rejects an invalid %s', async (field, value) => {
    const response = await requestSummary(await createUser(server), { [field]: value });
    expect(response).toMatchObject({ status: 400, body: { message: expect.stringContaining(field) } });
  });
});
