import { expect, it } from 'vitest';

import { describeApi } from '../../../../test/support/describeApi';
import { createRequester, createUser } from '../../../../test/support/testServer';
import {
  createRotatedJpeg,
  readImageMetadata,
  shareFinding,
  uploadFinding,
} from '../../../../test/support/walletFixtures';

describeApi('shares', server => {
  const sendAnonymously = createRequester(server);
  const viewFinding = path =>
    sendAnonymously('POST', path, '', { 'content-type': 'application/x-www-form-urlencoded' });
  const listShares = async user => (await user.sendRequest('GET', '/shares')).body.items;

  async function setUpShare(findingFields = {}, shareFields = {}) {
    const user = await createUser(server);
    const finding = await uploadFinding(user, findingFields);
    return { user, finding, share: await shareFinding(user, finding.id, shareFields) };
  }

  it('builds a link with a 256-bit token from publicUrl, whatever the Host header says', async () => {
    const { user, finding } = await setUpShare();
    const request = { findingId: finding.id, recipientLabel: 'My GP', days: 7 };
    const { body } = await user.sendRequest('POST', '/shares', request, { host: 'other.invalid' });
    expect(body.url.replace(/[0-9a-f]{64}$/, 'TOKEN')).toBe(`${server.settings.publicUrl}/s/TOKEN`);
  });

  it('refuses a lifetime other than 1, 7 or 30 days', async () => {
    const { user, finding } = await setUpShare();
    const { status } = await user.sendRequest('POST', '/shares', {
      findingId: finding.id,
      recipientLabel: 'My GP',
      days: 2,
    });
    expect(status).toBe(400);
  });

  it('refuses to share a deleted finding', async () => {
    const { user, finding } = await setUpShare();
    await user.sendRequest('DELETE', `/findings/${finding.id}`);
    const { status } = await user.sendRequest('POST', '/shares', {
      findingId: finding.id,
      recipientLabel: 'My GP',
      days: 1,
    });
    expect(status).toBe(404);
  });

  it('reveals nothing about the finding on GET', async () => {
    const { share } = await setUpShare();
    const { body } = await sendAnonymously('GET', share.path);
    expect(body).toContain('View finding');
    expect(body).not.toMatch(/Blood test|image\/jpeg/);
  });

  it('counts a view for each POST and none for GET', async () => {
    const { user, share } = await setUpShare();
    await Promise.all([sendAnonymously('GET', share.path), viewFinding(share.path), viewFinding(share.path)]);
    expect(await listShares(user)).toMatchObject([{ recipientLabel: 'My GP', views: 2 }]);
  });

  it('shows the title and date, but not the note, the label or the owner', async () => {
    const { user, share } = await setUpShare({ note: 'Private note' });
    const { body } = await viewFinding(share.path);
    expect(body).toMatch(/Blood test[^]*4 January 2027/);
    expect(body).not.toMatch(
      new RegExp(['Private note', 'My GP', user.email, user.profile.nickname].join('|')),
    );
  });

  it('keeps markup in the title as text', async () => {
    const { share } = await setUpShare({ title: '<script>alert("&")</script>' });
    const { body } = await viewFinding(share.path);
    expect(body).toContain('&lt;script&gt;alert(&quot;&amp;&quot;)&lt;/script&gt;');
    expect(body).not.toContain('<script');
  });

  it('shows a JPEG with orientation 6 upright', async () => {
    const { share } = await setUpShare({ jpeg: await createRotatedJpeg() });
    const [, imageData] = /src="data:image\/jpeg;base64,([^"]+)"/.exec((await viewFinding(share.path)).body);
    expect((await readImageMetadata(imageData)).autoOrient).toEqual({ width: 300, height: 400 });
  });

  it('forbids caching, referrers, indexing, scripts and outside assets', async () => {
    const { share } = await setUpShare();
    expect((await viewFinding(share.path)).headers).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex, nofollow',
      'content-security-policy': expect.stringMatching(/^default-src 'none'/),
    });
  });

  it.each([1, 7, 30])('ends a link after %i days', async days => {
    const { share } = await setUpShare({}, { days });
    server.clock.advanceBy({ hours: days * 24, minutes: -1 });
    expect((await viewFinding(share.path)).status).toBe(200);
    server.clock.advanceBy({ minutes: 1 });
    expect((await viewFinding(share.path)).status).toBe(404);
  });

  it.each([
    ['an expired link', () => server.clock.advanceBy({ days: 2 })],
    ['a revoked link', ({ user, share }) => user.sendRequest('DELETE', `/shares/${share.id}`)],
    [
      'the link to a deleted finding',
      ({ user, finding }) => user.sendRequest('DELETE', `/findings/${finding.id}`),
    ],
  ])('answers %s like an unknown one', async (_case, endLink) => {
    const context = await setUpShare();
    await endLink(context);
    const { status, body } = await sendAnonymously('GET', '/s/unknown');
    expect(body).toContain('Link no longer available.');
    expect(await sendAnonymously('GET', context.share.path)).toMatchObject({ status, body });
    expect(await viewFinding(context.share.path)).toMatchObject({ status, body });
  });

  it('revokes the shares of a deleted finding and no others', async () => {
    const { user, finding } = await setUpShare();
    await shareFinding(user, finding.id);
    const otherShare = await shareFinding(user, (await uploadFinding(user)).id);
    await user.sendRequest('DELETE', `/findings/${finding.id}`);
    expect((await listShares(user)).filter(share => !share.revoked)).toMatchObject([{ id: otherShare.id }]);
  });
});
