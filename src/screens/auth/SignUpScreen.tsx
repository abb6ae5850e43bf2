import { yupResolver } from '@hookform/resolvers/yup';
import { registrationSchema, type RegistrationRequest } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Checkbox } from '../../components/Checkbox';
import { PageIntroduction } from '../../components/PageIntroduction';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { Screen } from '../../components/Screen';
import { describeFieldError } from '../../helpers/errorMessages';
import type { AuthScreenProps } from '../../navigation/routes';
import { registerAccount } from '../../services/authApi';
import { BrandBand } from './BrandBand';
import { EmailField, NewPasswordField } from './CredentialFields';
import { useSignIn } from './useSignIn';

export function SignUpScreen({ navigation }: AuthScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation();
  const signUp = useSignIn(registerAccount);
  const { control, handleSubmit, setFocus, getValues } = useForm<RegistrationRequest>({
    resolver: yupResolver(registrationSchema),
    defaultValues: { email: '', password: '', consent: false },
  });
  const submitForm = handleSubmit(request => signUp.mutate(request));

  const footer = (
    <>
      <RequestErrorNotice error={signUp.error} />
      <Button label={t('auth.signUp.submit')} isBusy={signUp.isPending} onPress={() => void submitForm()} />
    </>
  );
  return (
    <Screen hasBrandBand footer={footer}>
      <BrandBand />
      <PageIntroduction title={t('auth.signUp.title')} message={t('auth.signUp.message')} />
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
      <NewPasswordField control={control} name="password" label={t('auth.password')} />
      <Controller
        control={control}
        name="consent"
        render={({ field, fieldState: { error } }) => (
          <Checkbox
            label={t('auth.signUp.consent')}
            isChecked={field.value}
            onChange={field.onChange}
            errorMessage={error && describeFieldError(error, t)}
          />
        )}
      />
      <Button
        variant="link"
        icon="shield-lock-outline"
        label={t('information.privacy.link')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <Button
        variant="link"
        label={t('auth.signUp.signIn')}
        onPress={() => navigation.navigate('SignIn', { email: getValues('email') })}
      />
    </Screen>
  );
}
