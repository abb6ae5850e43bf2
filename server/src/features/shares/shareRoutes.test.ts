import { describe, expect, it } from 'vitest';

import { describeApi } from '../../../../test/support/describeApi';
import { createRequester, createUser } from '../../../../test/support/testServer';
import {
  createRotatedJpeg,
  readImageMetadata,
  shareFinding,
  uploadFinding,
  uploadPages,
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

  it('lists a share that was created without additionalFindingIds with an empty list', async () => {
    const { user, finding } = await setUpShare();
    expect(await listShares(user)).toMatchObject([{ findingId: finding.id, additionalFindingIds: [] }]);
  });

  describe('with several pages', () => {
    async function setUpPages(pageCount) {
      const user = await createUser(server);
      return { user, findingIds: await uploadPages(user, pageCount) };
    }

    function requestShare(user, [findingId, ...additionalFindingIds]) {
      return user.sendRequest('POST', '/shares', {
        findingId,
        additionalFindingIds,
        recipientLabel: 'My GP',
        days: 1,
      });
    }

    async function viewTitles({ body: { url } }) {
      const { body } = await viewFinding(new URL(url).pathname);
      return [...body.matchAll(/<h1.*?>(.*?)<\/h1>/g)].map(([, title]) => title);
    }

    it('shows only the requested pages, in the requested order', async () => {
      const { user, findingIds } = await setUpPages(4);
      const response = await requestShare(user, [findingIds[1], findingIds[3], findingIds[0]]);
      expect(await viewTitles(response)).toEqual(['Page 2', 'Page 4', 'Page 1']);
    });

    it('counts one view for all pages', async () => {
      const { user, findingIds } = await setUpPages(3);
      await viewTitles(await requestShare(user, findingIds));
      expect(await listShares(user)).toMatchObject([{ views: 1 }]);
    });

    it('accepts 10 pages', async () => {
      const { user, findingIds } = await setUpPages(10);
      expect(await viewTitles(await requestShare(user, findingIds))).toHaveLength(10);
    });

    it('refuses 11 pages', async () => {
      const { user, findingIds } = await setUpPages(11);
      expect((await requestShare(user, findingIds)).body).toEqual({
        code: 'invalid_request',
        message: expect.stringMatching(/additionalFindingIds.* 9 items/),
      });
    });

    it('refuses a repeated finding', async () => {
      const { user, findingIds } = await setUpPages(2);
      expect((await requestShare(user, [...findingIds, findingIds[0]])).status).toBe(400);
    });

    it('refuses a deleted finding as an additional page', async () => {
      const { user, findingIds } = await setUpPages(2);
      await user.sendRequest('DELETE', `/findings/${findingIds[1]}`);
      expect((await requestShare(user, findingIds)).status).toBe(404);
    });

    it("refuses another user's finding as an additional page", async () => {
      const { user, findingIds } = await setUpPages(1);
      const { findingIds: foreignIds } = await setUpPages(1);
      expect((await requestShare(user, [...findingIds, ...foreignIds])).status).toBe(404);
      expect(await listShares(user)).toEqual([]);
    });

    it.each([0, 1, 2])('is revoked by the deletion of the page at index %i', async index => {
      const { user, findingIds } = await setUpPages(3);
      await requestShare(user, findingIds);
      await user.sendRequest('DELETE', `/findings/${findingIds[index]}`);
      expect(await listShares(user)).toMatchObject([{ revoked: true }]);
    });

    it("stays live when another user deletes an additional page's id", async () => {
      const { user, findingIds } = await setUpPages(2);
      const otherUser = await createUser(server);
      await requestShare(user, findingIds);
      await otherUser.sendRequest('DELETE', `/findings/${findingIds[1]}`);
      expect(await listShares(user)).toMatchObject([{ revoked: false }]);
    });
  });
});
