import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Inline, Stack } from '@/components/ui/stack';
import { StyledText } from '@/components/ui/styled-text';
import { useStudyTimer } from '@/hooks/use-study-timer';
import { countdownText } from '@/lib/format/when';
import {
  focusMinutes,
  msLeftInPhase,
  pauseTimer,
  resumeTimer,
  skipBreak,
  type StudyTimer,
  timerAt,
} from '@/lib/study/study-timer';

const REDRAW_MS = 250;

export function TimerFace({ stored }: { stored: StudyTimer }): ReactNode {
  const { t } = useTranslation();
  const { change } = useStudyTimer();
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNowMs(Date.now()), REDRAW_MS);
    return () => clearInterval(interval);
  }, []);

  const timer = timerAt(stored, nowMs);
  const paused = timer.runningSinceMs === null;
  return (
    <Card look="tinted" gap="card">
      <Stack gap="hair" style={{ alignItems: 'center' }}>
        <StyledText size="overline" tone="quiet" aria-live="polite">
          {t(paused ? 'study.paused' : `study.${timer.phase}`)}
        </StyledText>
        <StyledText size="timer" role="timer" maxFontSizeMultiplier={1.3}>
          {countdownText(msLeftInPhase(timer))}
        </StyledText>
        <StyledText tone="quiet">{t('study.worked', { count: focusMinutes(timer) })}</StyledText>
      </Stack>
      <Inline>
        <Stack fill>
          <Button
            look="outlined"
            icon={paused ? 'play' : 'pause'}
            label={t(paused ? 'study.resume' : 'study.pause')}
            onPress={() => change(paused ? resumeTimer : pauseTimer)}
          />
        </Stack>
        {timer.phase === 'break' && (
          <Stack fill>
            <Button
              look="outlined"
              icon="play-skip-forward"
              label={t('study.skipBreak')}
              onPress={() => change(skipBreak)}
            />
          </Stack>
        )}
      </Inline>
    </Card>
  );
}
