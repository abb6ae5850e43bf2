import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { renderScreenErrorBoundary } from '../components/ScreenErrorBoundary';
import { ResetConfirmationScreen } from '../screens/auth/ResetConfirmationScreen';
import { ResetRequestScreen } from '../screens/auth/ResetRequestScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { PrivacyScreen } from '../screens/settings/information/PrivacyScreen';
import type { AuthRoutes } from './routes';

const { Navigator, Screen } = createNativeStackNavigator<AuthRoutes>();

export function AuthStack({ initialRouteName }: { initialRouteName: 'Welcome' | 'SignIn' }): ReactElement {
  return (
    <Navigator
      initialRouteName={initialRouteName}
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenErrorBoundary}
    >
      <Screen name="Welcome" component={WelcomeScreen} />
      <Screen name="SignUp" component={SignUpScreen} />
      <Screen name="SignIn" component={SignInScreen} />
      <Screen name="ResetRequest" component={ResetRequestScreen} />
      <Screen name="ResetConfirmation" component={ResetConfirmationScreen} />
      <Screen name="Privacy" component={PrivacyScreen} />
    </Navigator>
  );
}
