import { yupResolver } from '@hookform/resolvers/yup';
import { profileSchema } from '@sorrel/domain';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useProfile } from '../hooks/useAccount';
import { useDialNumber } from '../hooks/useDialNumber';
import { useLocalWrite } from '../hooks/useLocalWrite';
import { AppText } from './AppText';
import { Button } from './Button';
import { ControlledTextField } from './ControlledTextField';
import { FieldError } from './FieldError';
import { Stack } from './Stack';

const phoneNumberSchema = profileSchema.pick(['careTeamPhone']);

interface CareTeamCallButtonProps {
  variant: 'primary' | 'urgent' | 'urgentOutline';
}

interface PhoneNumberFormProps extends CareTeamCallButtonProps {
  onDial: (phoneNumber: string) => void;
}

function PhoneNumberForm({ variant, onDial }: PhoneNumberFormProps): ReactElement {
  const { t } = useTranslation();
  const savePhoneNumber = useLocalWrite(({ account }, careTeamPhone: string) =>
    account.updateProfile({ careTeamPhone }),
  );
  const { control, handleSubmit, setError } = useForm({
    resolver: yupResolver(phoneNumberSchema),
    defaultValues: { careTeamPhone: null },
  });

  const saveAndDial = handleSubmit(({ careTeamPhone }) => {
    if (careTeamPhone === null) {
      setError('careTeamPhone', { type: 'phoneNumber' });
      return;
    }
    savePhoneNumber(careTeamPhone.trim());
    onDial(careTeamPhone);
  });

  return (
    <Stack>
      <ControlledTextField
        control={control}
        name="careTeamPhone"
        isNullable
        label={t('careTeam.phoneNumber')}
        hint={t('careTeam.phoneNumberHint')}
        inputMode="tel"
        autoComplete="off"
        autoFocus
        onSubmitEditing={() => void saveAndDial()}
      />
      <Button
        variant={variant}
        icon="phone"
        label={t('careTeam.saveAndCall')}
        onPress={() => void saveAndDial()}
      />
    </Stack>
  );
}

/** Calls the saved number. Without one, it asks for the number, saves it to the profile and calls. */
export function CareTeamCallButton({ variant }: CareTeamCallButtonProps): ReactElement {
  const { t } = useTranslation();
  const { careTeamPhone } = useProfile();
  const { dialNumber, errorMessage } = useDialNumber();
  const [isFormOpen, setIsFormOpen] = useState(false);

  if (careTeamPhone === null && isFormOpen) {
    return <PhoneNumberForm variant={variant} onDial={dialNumber} />;
  }
  return (
    <Stack gap="xxs">
      <Button
        variant={variant}
        icon="phone"
        label={t('careTeam.call')}
        onPress={() => (careTeamPhone === null ? setIsFormOpen(true) : dialNumber(careTeamPhone))}
      />
      {careTeamPhone !== null && (
        <AppText selectable variant="caption" color="textSecondary" align="center">
          {careTeamPhone}
        </AppText>
      )}
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
    </Stack>
  );
}
