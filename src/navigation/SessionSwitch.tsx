import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';

import { UserSessionContext, useSessionManager } from '../context/appContexts';
import { useDeletedAccountWipe } from '../hooks/useDeletedAccountWipe';
import { useColors } from '../hooks/useTheme';
import { createQueryClient } from '../session/userSession';
import { AuthStack } from './AuthStack';
import { SignedInStack } from './SignedInStack';

export function SessionSwitch(): ReactElement {
  const sessionManager = useSessionManager();
  const state = useSyncExternalStore(sessionManager.subscribe, sessionManager.getState);
  const [signedOutQueryClient] = useState(createQueryClient);
  const isDark = useColorScheme() === 'dark';
  const { background, card, text, border, primary, urgent } = useColors();
  useDeletedAccountWipe();

  if (state.status === 'loading') {
    return <View style={{ flex: 1, backgroundColor: background }} />;
  }
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { background, card, text, border, primary, notification: urgent },
  };
  return (
    <NavigationContainer key={state.status} theme={theme} documentTitle={{ enabled: false }}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {state.status === 'signedIn' ? (
        <UserSessionContext value={state.session}>
          <QueryClientProvider client={state.session.queryClient}>
            <SignedInStack />
          </QueryClientProvider>
        </UserSessionContext>
      ) : (
        <QueryClientProvider client={signedOutQueryClient}>
          <AuthStack initialRouteName={state.status === 'interrupted' ? 'SignIn' : 'Welcome'} />
        </QueryClientProvider>
      )}
    </NavigationContainer>
  );
}
