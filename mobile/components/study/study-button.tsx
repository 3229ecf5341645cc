import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '@/components/ui/button';
import { useNavigator } from '@/hooks/use-navigator';
import { useStudyTimer } from '@/hooks/use-study-timer';

/** Opens Study Mode, and shows whether a timer is under way. */
export function StudyButton(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const running = useStudyTimer().timed !== undefined;
  return (
    <RoundButton
      look={running ? 'filled' : 'outlined'}
      icon={running ? 'timer' : 'timer-outline'}
      label={t(running ? 'study.return' : 'study.title')}
      onPress={() => navigator.navigate('StudyMode')}
    />
  );
}
