import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Column } from './components/Column';
import { ErrorBoundary } from './components/ErrorBoundary';
import { LoadFailure } from './components/LoadFailure';
import { Overlays } from './components/Overlays';
import { startCrashReports } from './device/crashReports';
import { useLaunch } from './device/launch';
import { DataProvider } from './hooks/DataProvider';
import { useServerOptions } from './hooks/useServerOptions';
import { useSession } from './hooks/useSession';
import { useUser } from './hooks/useUser';
import { paperTheme } from './libraryThemes';
import { Navigator } from './navigation/Navigator';
import { FirstRun } from './screens/Auth/FirstRun';
import { SignIn } from './screens/Auth/SignIn';

// Outside the error boundary, or a crash on the first screen would leave the splash over its message.
function Launch({ children }) {
  const { status, error } = useSession();
  return useLaunch(status !== 'loading' || Boolean(error)) ? children : null;
}

// Sign-in stands outside the navigator, so a link opened while signed out still opens afterwards.
function Gate() {
  const { status, error } = useSession();
  const user = useUser();
  if (error) return <LoadFailure error={error} />;
  if (status === 'loading') return null;
  if (status === 'signedOut') return <SignIn />;
  if (!user.displayName) return <FirstRun />;
  return <Navigator key={user.id} />;
}

function CrashReports() {
  const { sentryDsn } = useServerOptions();
  useEffect(() => {
    if (sentryDsn) startCrashReports(sentryDsn);
  }, [sentryDsn]);
  return null;
}

export function App() {
  return (
    <SafeAreaProvider>
      <PaperProvider theme={paperTheme}>
        <StatusBar style="dark" />
        <CrashReports />
        <Column>
          <DataProvider>
            <Launch>
              <ErrorBoundary>
                <Gate />
              </ErrorBoundary>
            </Launch>
          </DataProvider>
          <Overlays />
        </Column>
      </PaperProvider>
    </SafeAreaProvider>
  );
}
