import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { StatusLine } from '@/components/settings/status-line';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { PageStatusContext } from '@/components/ui/page';
import { SplashMessage } from '@/components/ui/splash-message';
import { Waiting } from '@/components/ui/waiting';
import { useAccount } from '@/contexts/account-context';
import { PlannerContext } from '@/contexts/planner-context';
import { useOpenedPlanner } from '@/hooks/use-opened-planner';
import type { Planner } from '@/lib/planner';
import { leaveAccount } from '@/lib/session/session';
import { NewerFormatError } from '@/lib/storage/account-storage';
import { Navigation } from './navigation';
import { Shell } from './shell';

const STATUS_LINE = <StatusLine />;

function Stuck({ text, onRetry }: { text: string; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const { backend } = useAccount();
  return (
    <Notice problem text={text}>
      <Button look="outlined" label={t('common.tryAgain')} onPress={onRetry} />
      <Button
        look="plain"
        label={t('account.signOut')}
        onPress={() => void leaveAccount(backend)}
      />
    </Notice>
  );
}

function OpenedApp({ planner }: { planner: Planner }): ReactNode {
  const { t } = useTranslation();
  const { theme, onboarded } = useStore(planner.replica.state, ({ work }) => work.preferences);
  const pulledOnce = useStore(planner.replica.state, (state) => state.pulledOnce);
  const offline = useStore(planner.syncer.state, (state) => state.offline);
  // Only the first pull can tell a new student from one on a second device.
  const known = onboarded || pulledOnce;
  return (
    <Shell theme={theme}>
      {known ? (
        <PlannerContext value={planner}>
          <PageStatusContext value={STATUS_LINE}>
            <Navigation audience={onboarded ? 'student' : 'newStudent'} />
          </PageStatusContext>
        </PlannerContext>
      ) : (
        <SplashMessage>
          {offline ? (
            <Stuck text={t('start.firstPullOffline')} onRetry={() => planner.syncer.wake()} />
          ) : (
            <Waiting text={t('start.firstPull')} />
          )}
        </SplashMessage>
      )}
    </Shell>
  );
}

export function StudentApp(): ReactNode {
  const { t } = useTranslation();
  const { account, backend } = useAccount();
  const { planner, error, retry } = useOpenedPlanner(account.id, backend);
  if (planner) return <OpenedApp planner={planner} />;
  if (!error) return null;
  return (
    <Shell>
      <SplashMessage>
        <Stuck
          text={t(error instanceof NewerFormatError ? 'start.newerFormat' : 'start.unreadable')}
          onRetry={retry}
        />
      </SplashMessage>
    </Shell>
  );
}
