import { describe, expect, it, vi } from 'vitest';

import { setUpStandInBackend } from '../../test/support/standInBackend';

const { createUserWithPhone } = await setUpStandInBackend();

describe('ContentRepository', () => {
  it('downloads a type that an app update added, although the content version is unchanged', async () => {
    const { phone } = await createUserWithPhone();
    await phone.session.tables.commitWrites([
      { table: 'content', key: 'helplines', value: undefined },
      { table: 'contentEtags', key: 'helplines', value: undefined },
    ]);
    await phone.restartApp();
    await phone.synchronize();
    expect(await phone.session.content.listItems('helplines')).toBeInstanceOf(Array);
  });

  it('reads the store again after a failed read', async () => {
    const { phone } = await createUserWithPhone();
    await phone.restartApp();
    await phone.synchronize();
    vi.spyOn(phone.device.localStore, 'getValue').mockRejectedValueOnce(new Error('Read failed'));

    await expect(phone.session.content.listItems('helplines')).rejects.toThrow('Read failed');
    expect(await phone.session.content.listItems('helplines')).toBeInstanceOf(Array);
  });
});
