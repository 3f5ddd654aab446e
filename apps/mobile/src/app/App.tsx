import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SignedOut } from '../features/account/SignedOut';
import { CurrentAccount, CurrentSession } from '../features/shell/contexts';
import type { CorePorts } from '../services/account/corePorts';
import type { Session } from '../services/session/startSession';
import { FeedbackProvider } from '../ui/feedback/FeedbackProvider';
import { fontFiles } from '../ui/fonts';
import { useTheme } from '../ui/theme';
import { ErrorBoundary } from './ErrorBoundary';
import { SignedIn } from './SignedIn';

export const App = observer(function App({
  session,
  ports,
}: {
  session: Session;
  ports: CorePorts;
}): ReactNode {
  const { colors } = useTheme();
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const { state } = session;
  const content =
    state.status === 'signedIn' ? (
      // The key discards every screen's state along with the account.
      <CurrentAccount key={state.account.uid} value={state.account}>
        <SignedIn />
      </CurrentAccount>
    ) : (
      <SignedOut />
    );
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.ground }}>
      <StatusBar />
      <SafeAreaProvider>
        <FeedbackProvider reportError={ports.reportError}>
          <CurrentSession value={session}>
            <ErrorBoundary>{(fontsLoaded || fontError) && content}</ErrorBoundary>
          </CurrentSession>
        </FeedbackProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
});
