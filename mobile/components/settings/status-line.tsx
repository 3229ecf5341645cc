import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Stack } from '@/components/ui/stack';
import { StyledText } from '@/components/ui/styled-text';
import { SPACE } from '@/constants/measures';
import { usePlanner } from '@/contexts/planner-context';

/** Says when changes are waiting, refused or not stored. While all is well it shows nothing. */
export function StatusLine(): ReactNode {
  const { t } = useTranslation();
  const { replica, syncer } = usePlanner();
  const { offline, refusedCount } = useStore(syncer.state);
  const waitingCount = useStore(replica.state, (state) => (offline ? state.unpushedCount : 0));
  const saveFailed = useStore(replica.state, (state) => state.saveFailed);
  const setAsideCount = useStore(replica.state, (state) => state.setAsideCount);
  const lines = [
    offline && t(waitingCount > 0 ? 'sync.waiting' : 'sync.offline'),
    refusedCount > 0 && t('sync.refused', { count: refusedCount }),
    setAsideCount > 0 && t('sync.setAside'),
  ].filter((line) => line !== false);
  if (lines.length === 0 && !saveFailed) return null;
  return (
    <Stack gap="tight" role="status" style={{ paddingVertical: SPACE.tight }}>
      {saveFailed && (
        <Notice problem text={t('sync.saveFailed')}>
          <Button
            look="outlined"
            label={t('common.tryAgain')}
            onPress={() => void replica.save()}
          />
        </Notice>
      )}
      {lines.map((line) => (
        <StyledText key={line} size="detail" tone="quiet" style={{ textAlign: 'center' }}>
          {line}
        </StyledText>
      ))}
    </Stack>
  );
}
