import { describe, expect, it } from 'vitest';

import { setUpStandInBackend } from '../../test/support/standInBackend';
import { liftPrecaution } from './precautionActions';

const { server, createUserWithPhone } = await setUpStandInBackend();

describe('liftPrecaution', () => {
  it('removes only that precaution from the saved profile', async () => {
    const { phone } = await createUserWithPhone();
    await phone.session.account.updateProfile({ precautions: ['no_arm_raising', 'no_arm_loading'] });
    await liftPrecaution(phone.session, 'no_arm_raising', server.clock.now());
    expect(phone.session.account.getAccount().profile.precautions).toEqual(['no_arm_loading']);
  });

  it('syncs a clearance for an arm precaution', async () => {
    const { user, phone } = await createUserWithPhone();
    const now = server.clock.now();
    await liftPrecaution(phone.session, 'no_arm_raising', now);
    await phone.synchronize();
    expect((await user.sendRequest('GET', '/arm-clearances')).body.items).toEqual([
      { precaution: 'no_arm_raising', updatedAt: now.toISOString() },
    ]);
  });
});
