import { QueryClientProvider } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useAppContext } from '../hooks/useAppContext';
import { UserContextProvider } from '../hooks/useUserContext';
import { activityScreens } from '../screens/activities/routes';
import { authScreens } from '../screens/auth/routes';
import { StartScreen } from '../screens/auth/StartScreen';
import { UnreadableScreen } from '../screens/auth/UnreadableScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { reportingScreens } from '../screens/reporting/routes';
import { settingsScreens } from '../screens/settings/routes';
import { StackNavigator } from './StackNavigator';
import { TabNavigator } from './TabNavigator';

const SIGNED_OUT_SCREENS = { Welcome: WelcomeScreen, ...authScreens };

/** Includes the sign-in screens, for renewing an expired session while work continues. */
const SIGNED_IN_SCREENS = {
  Tabs: TabNavigator,
  ...activityScreens,
  ...reportingScreens,
  ...settingsScreens,
  ...authScreens,
};

export function SessionGate() {
  const { sessionStore, queryClient } = useAppContext();
  const session = useStore(sessionStore);
  return (
    <QueryClientProvider client={queryClient}>
      {session.status === 'starting' && <StartScreen />}
      {session.status === 'unreadable' && <UnreadableScreen />}
      {session.status === 'signedOut' && (
        <StackNavigator screens={SIGNED_OUT_SCREENS} />
      )}
      {session.status === 'signedIn' && (
        <UserContextProvider
          key={session.context.user.id}
          value={session.context}
        >
          <StackNavigator screens={SIGNED_IN_SCREENS} />
        </UserContextProvider>
      )}
    </QueryClientProvider>
  );
}
