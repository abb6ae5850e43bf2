import { yupResolver } from '@hookform/resolvers/yup';
import { loginSchema, type LoginRequest } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ControlledTextField } from '../../components/ControlledTextField';
import { PageIntroduction } from '../../components/PageIntroduction';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { Screen } from '../../components/Screen';
import type { AuthScreenProps } from '../../navigation/routes';
import { logIn } from '../../services/authApi';
import { BrandBand } from './BrandBand';
import { EmailField } from './CredentialFields';
import { useSignIn } from './useSignIn';

export function SignInScreen({ navigation, route }: AuthScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const signIn = useSignIn(logIn);
  const { control, handleSubmit, setFocus, getValues } = useForm<LoginRequest>({
    resolver: yupResolver(loginSchema),
    defaultValues: { email: route.params?.email ?? '', password: '' },
  });
  const submitForm = handleSubmit(request => signIn.mutate(request));

  function openSignUp(): void {
    // After an interrupted session this is the first screen, and sign-up starts with the disclaimer.
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      navigation.navigate('Welcome');
    }
  }

  const footer = (
    <>
      <RequestErrorNotice error={signIn.error} />
      <Button label={t('auth.signIn.submit')} isBusy={signIn.isPending} onPress={() => void submitForm()} />
    </>
  );
  return (
    <Screen hasBrandBand footer={footer}>
      <BrandBand />
      <PageIntroduction title={t('auth.signIn.title')} message={t('auth.signIn.message')} />
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
      <ControlledTextField
        control={control}
        name="password"
        isPassword
        label={t('auth.password')}
        autoComplete="current-password"
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        variant="link"
        label={t('auth.signIn.forgotPassword')}
        onPress={() => navigation.navigate('ResetRequest', { email: getValues('email') })}
      />
      <Button variant="link" label={t('auth.signIn.signUp')} onPress={openSignUp} />
    </Screen>
  );
}
