import type { Profile } from '@sorrel/domain';

import type { Dependencies } from '../../server/src/dependencies';
import { registerUser, saveProfile } from '../../server/src/features/accounts/accounts';
import { activateLicence } from '../../server/src/features/licences/activation';
import {
  DEFAULT_LICENCE_DAYS,
  issueActivationCodes,
} from '../../server/src/features/licences/activationCodes';

export const TEST_PASSWORD = 'three small steps';

export const TEST_PROFILE: Profile = {
  nickname: 'Wren',
  therapyPhase: 'chemotherapy',
  otherTherapies: [],
  sideEffects: ['fatigue'],
  diets: [],
  precautions: [],
  fitnessLevel: 1,
  careTeamPhone: null,
};

export async function issueCode(
  { stores, clock, settings }: Dependencies,
  durationDays = DEFAULT_LICENCE_DAYS,
): Promise<string> {
  const options = { secretKey: settings.secretKey, count: 1, durationDays, now: clock.now() };
  const [code] = await issueActivationCodes(stores.licences, options);
  return code!;
}

interface TestAccountOptions {
  email: string;
  /** Null leaves the account without a licence. */
  licenceDays: number | null;
  profile: Profile | null;
}

/** Creates an account with `TEST_PASSWORD` and returns its user id. */
export async function createTestAccount(
  dependencies: Dependencies,
  { email, licenceDays, profile }: TestAccountOptions,
): Promise<string> {
  const { id } = await registerUser(dependencies, { email, password: TEST_PASSWORD });
  if (licenceDays !== null) {
    await activateLicence(dependencies, id, await issueCode(dependencies, licenceDays));
  }
  if (profile) {
    await saveProfile(dependencies, id, profile);
  }
  return id;
}
