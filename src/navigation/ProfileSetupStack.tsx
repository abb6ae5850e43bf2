import { yupResolver } from '@hookform/resolvers/yup';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { profileSchema, type Profile } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { SetupStepScreen } from '../screens/profile/SetupStepScreen';
import { useImpliedPrecautions } from '../screens/profile/useImpliedPrecautions';
import type { SetupRoutes } from './routes';

const { Navigator, Screen } = createNativeStackNavigator<SetupRoutes>();

const EMPTY_PROFILE: Partial<Profile> = {
  nickname: '',
  otherTherapies: [],
  sideEffects: [],
  diets: [],
  precautions: [],
  careTeamPhone: null,
};

/** One form across all steps. Each step is its own screen, so the system's back gesture goes back one step. */
export function ProfileSetupStack(): ReactElement {
  const form = useForm<Profile>({ resolver: yupResolver(profileSchema), defaultValues: EMPTY_PROFILE });
  useImpliedPrecautions(form, null);
  return (
    <FormProvider {...form}>
      <Navigator screenOptions={{ headerShown: false }}>
        <Screen name="SetupStep" component={SetupStepScreen} initialParams={{ stepIndex: 0 }} />
      </Navigator>
    </FormProvider>
  );
}
