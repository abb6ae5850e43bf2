import type { Profile } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlledTextField } from '../../../components/ControlledTextField';
import { Stack } from '../../../components/Stack';

export function PersonalStep(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<Profile>();
  return (
    <Stack gap="md">
      <ControlledTextField
        control={control}
        name="nickname"
        label={t('profile.nickname')}
        hint={t('profile.nicknameHint')}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
      />
      <ControlledTextField
        control={control}
        name="careTeamPhone"
        isNullable
        label={t('profile.careTeamPhone')}
        hint={t('profile.careTeamPhoneHint')}
        inputMode="tel"
        autoComplete="off"
      />
    </Stack>
  );
}
