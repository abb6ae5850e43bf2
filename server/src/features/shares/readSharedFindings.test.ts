import { expect, it, onTestFinished, vi } from 'vitest';

import { describeApi } from '../../../../test/support/describeApi';
import { createUser } from '../../../../test/support/testServer';
import { shareFinding, uploadPages } from '../../../../test/support/walletFixtures';
import { readSharedFindings } from './readSharedFindings';
import { findLiveShare } from './shares';

describeApi('readSharedFindings', server => {
  async function openThreePages() {
    const user = await createUser(server);
    const [findingId, ...additionalFindingIds] = await uploadPages(user, 3);
    const { id, path } = await shareFinding(user, findingId, { additionalFindingIds });
    const token = path.replace('/s/', '');
    const findings = readSharedFindings(server, await findLiveShare(server, token), token);
    return { user, shareId: id, findings };
  }

  it('reads no image before the consumer asks for it', async () => {
    const findImage = vi.spyOn(server.stores.findings, 'findImage');
    onTestFinished(() => findImage.mockRestore());
    const { findings } = await openThreePages();
    await findings.next();
    expect(findImage).toHaveBeenCalledOnce();
  });

  it('ends when the link is revoked between two pages', async () => {
    const { user, shareId, findings } = await openThreePages();
    await findings.next();
    await user.sendRequest('DELETE', `/shares/${shareId}`);
    expect(await findings.next()).toEqual({ done: true });
  });
});
