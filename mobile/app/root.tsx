import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { SplashMessage } from '@/components/ui/splash-message';
import { AccountProvider } from '@/contexts/account-context';
import { runMinuteClock } from '@/lib/minute-clock';
import { claimWindow } from '@/lib/platform/other-window';
import { restoreSession, sessionStore } from '@/lib/session/session';
import { Navigation } from './navigation';
import { WelcomePage } from './screens/welcome-page';
import { Shell } from './shell';
import { StudentApp } from './student-app';

void preventAutoHideAsync();

function SessionGate({ setElsewhere }: { setElsewhere: (elsewhere: boolean) => void }): ReactNode {
  const session = useStore(sessionStore);
  useEffect(() => claimWindow(() => setElsewhere(true)), [setElsewhere]);
  useEffect(() => {
    void restoreSession();
    return () => sessionStore.setState({ phase: 'starting' }, true);
  }, []);

  if (session.phase === 'starting') return null;
  if (session.phase === 'signed-out') {
    return (
      <Shell>
        <WelcomePage ending={session.ending} />
      </Shell>
    );
  }
  return (
    <AccountProvider key={session.token} account={session.user} backend={session.backend}>
      {session.user.role === 'student' ? (
        <StudentApp />
      ) : (
        <Shell>
          <Navigation audience="parent" />
        </Shell>
      )}
    </AccountProvider>
  );
}

export function Root(): ReactNode {
  const { t } = useTranslation();
  const [elsewhere, setElsewhere] = useState(false);
  useEffect(runMinuteClock, []);
  return (
    <SafeAreaProvider>
      {elsewhere ? (
        <Shell>
          <SplashMessage>
            <Notice text={t('start.otherTab')}>
              <Button
                look="filled"
                label={t('start.useHere')}
                onPress={() => setElsewhere(false)}
              />
            </Notice>
          </SplashMessage>
        </Shell>
      ) : (
        <SessionGate setElsewhere={setElsewhere} />
      )}
    </SafeAreaProvider>
  );
}
