import type { Profile } from '@sorrel/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import difference from 'lodash/difference';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import omitBy from 'lodash/omitBy';

import { useDevice, useUserSession } from '../../context/appContexts';
import { patchProfile, putProfile } from '../../services/accountApi';
import { saveArmClearances } from '../../session/precautionActions';

/** Needs a connection, because only the server knows whether the nickname is free. */
export function useCreateProfile(): UseMutationResult<void, Error, Profile> {
  const { api, account } = useUserSession();
  return useMutation({
    mutationFn: async (profile: Profile) =>
      account.cacheAccountFields({ profile: await putProfile(api, profile) }),
  });
}

/** Queues the fields that differ from `savedProfile`. Only a new nickname needs a connection. */
export function useUpdateProfile(savedProfile: Profile): UseMutationResult<void, Error, Profile> {
  const { clock } = useDevice();
  const session = useUserSession();
  const { api, account } = session;
  return useMutation({
    async mutationFn(profile: Profile) {
      const changes: Partial<Profile> = omitBy(profile, (value, name) =>
        isEqual(value, savedProfile[name as keyof Profile]),
      );
      const { nickname, ...queuedChanges } = changes;
      if (nickname !== undefined) {
        await account.cacheAccountFields({ profile: await patchProfile(api, { nickname }) });
      }
      if (!isEmpty(queuedChanges)) {
        await account.updateProfile(queuedChanges, savedProfile);
      }
      await saveArmClearances(
        session,
        difference(savedProfile.precautions, profile.precautions),
        clock.now(),
      );
    },
  });
}
