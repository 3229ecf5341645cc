import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { RoundButton } from '@/components/ui/button';
import { usePlanner } from '@/contexts/planner-context';
import { useNavigator } from '@/hooks/use-navigator';

/** Opens Study Mode, and shows whether a timer is under way. */
export function StudyButton(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const running = useStore(usePlanner().timer, Boolean);
  return (
    <RoundButton
      look={running ? 'filled' : 'outlined'}
      icon={running ? 'timer' : 'timer-outline'}
      label={t(running ? 'study.return' : 'study.title')}
      onPress={() => navigator.navigate('StudyMode')}
    />
  );
}
