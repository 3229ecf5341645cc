import { findStep } from '@leeway/core/work/schoolwork';
import { tickSitting } from '@leeway/core/work/step-edits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { StepPicker } from '@/components/study/step-picker';
import { TimerFace } from '@/components/study/timer-face';
import { Button } from '@/components/ui/button';
import { MenuGroup, MenuRow } from '@/components/ui/menu';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Stack } from '@/components/ui/stack';
import type { RouteProps } from '@/constants/routes';
import { usePlanner, useWork } from '@/contexts/planner-context';
import { useStepActions } from '@/hooks/use-step-actions';
import { minutesText } from '@/lib/format/when';
import { currentInstant } from '@/lib/minute-clock';
import { sessionOf } from '@/lib/study/study-records';
import { focusMinutes, pauseTimer, startTimer } from '@/lib/study/study-timer';

export function StudyPage({ route, navigation }: RouteProps<'StudyMode'>): ReactNode {
  const { t } = useTranslation();
  const planner = usePlanner();
  const work = useWork();
  const { record } = useStepActions();
  const timer = useStore(planner.timer);
  const askedFor = route.params?.stepId;
  const found = findStep(work, timer?.stepId ?? askedFor ?? '');

  if (!found) {
    return (
      <Page fixed leave="back" title={t('study.title')} subtitle={t('study.pick')}>
        <StepPicker work={work} onPick={(stepId) => navigation.setParams({ stepId })} />
      </Page>
    );
  }

  const { assignment, step } = found;
  const { pomodoroWorkMin: focus, pomodoroBreakMin: rest } = work.preferences;
  const [sitting, laterSitting] = step.planned;
  const start = (): void =>
    planner.timer.setState(startTimer(step.id, focus, rest, Date.now()), true);
  const stop = (tick: boolean): void => {
    if (!timer) return;
    const stopped = pauseTimer(timer, Date.now());
    const ticks = tick && sitting ? [tickSitting(step, sitting, work.zone, currentInstant())] : [];
    record(
      step,
      [...sessionOf(step, stopped, Date.now()), ...ticks],
      t('study.saved', { count: focusMinutes(stopped) }),
    );
    planner.timer.setState(null, true);
    if (!askedFor || askedFor === step.id) navigation.goBack();
  };
  const finish = (): void => {
    if (timer) planner.timer.setState(pauseTimer(timer, Date.now()), true);
    navigation.navigate('FinishStep', { stepId: step.id });
  };

  return (
    <Page
      leave="back"
      title={step.title}
      subtitle={`${assignment.title} · ${minutesText(step.effectiveMin)}`}
    >
      {askedFor && askedFor !== step.id && <Notice text={t('study.otherRunning')} />}
      {timer ? (
        <>
          <TimerFace stored={timer} />
          <Stack>
            <Button look="filled" icon="checkmark" label={t('step.finish')} onPress={finish} />
            {laterSitting && <Button label={t('study.finishSitting')} onPress={() => stop(true)} />}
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
          <Button look="filled" icon="play" label={t('study.start')} onPress={start} />
        </>
      )}
    </Page>
  );
}
