import { findStep } from '@leeway/core/work/schoolwork';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StepPicker } from '@/components/study/step-picker';
import { TimerFace } from '@/components/study/timer-face';
import { Button } from '@/components/ui/button';
import { MenuGroup, MenuRow } from '@/components/ui/menu';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Stack } from '@/components/ui/stack';
import type { RouteProps } from '@/constants/routes';
import { useWork } from '@/contexts/planner-context';
import { useStudyTimer } from '@/hooks/use-study-timer';
import { minutesText } from '@/lib/format/when';
import { pauseTimer } from '@/lib/study/study-timer';

export function StudyPage({ route, navigation }: RouteProps<'StudyMode'>): ReactNode {
  const { t } = useTranslation();
  const work = useWork();
  const study = useStudyTimer();
  const askedFor = route.params?.stepId;
  const found = study.timed ?? findStep(work, askedFor ?? '');

  if (!found) {
    return (
      <Page fixed leave="back" title={t('study.title')} subtitle={t('study.pick')}>
        <StepPicker work={work} onPick={(stepId) => navigation.setParams({ stepId })} />
      </Page>
    );
  }

  const { assignment, step } = found;
  const { pomodoroWorkMin: focus, pomodoroBreakMin: rest } = work.preferences;
  const split = step.planned.length > 1;
  const anotherWaits = askedFor !== undefined && askedFor !== step.id;
  const stop = (tick: boolean): void => {
    study.stop({ tick });
    if (!anotherWaits) navigation.goBack();
  };
  const finish = (): void => {
    study.change(pauseTimer);
    navigation.navigate('FinishStep');
  };

  return (
    <Page
      leave="back"
      title={step.title}
      subtitle={`${assignment.title} · ${minutesText(step.effectiveMin)}`}
    >
      {anotherWaits && <Notice text={t('study.otherRunning')} />}
      {study.timed ? (
        <>
          <TimerFace stored={study.timed.timer} />
          <Stack>
            {split && (
              <Button
                look="filled"
                icon="checkmark"
                label={t('study.finishSitting')}
                onPress={() => stop(true)}
              />
            )}
            <Button
              look={split ? 'tinted' : 'filled'}
              icon="checkmark-done"
              label={t('step.finish')}
              onPress={finish}
            />
            <Button look="plain" label={t('study.stop')} onPress={() => stop(false)} />
          </Stack>
        </>
      ) : (
        <>
          <MenuGroup>
            <MenuRow
              icon="timer-outline"
              label={t('study.lengths')}
              value={t('study.lengthsValue', { focus, rest })}
              onPress={() => navigation.navigate('TimerLengths')}
            />
            <MenuRow
              icon="list-outline"
              label={t('study.otherStep')}
              onPress={() => navigation.setParams({ stepId: undefined })}
            />
          </MenuGroup>
          <Button
            look="filled"
            icon="play"
            label={t('study.start')}
            onPress={() => study.start(step)}
          />
        </>
      )}
    </Page>
  );
}
