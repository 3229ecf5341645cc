import { windowsOn } from '@leeway/core/planning/availability';
import { endOf } from '@leeway/core/planning/spans';
import type { Instant } from '@leeway/core/time/zone';
import { firstSlotFrom, type Slot, tonightSpan } from '@leeway/core/work/agenda';
import { nudgeAt } from '@leeway/core/work/nudge';
import type { Schoolwork } from '@leeway/core/work/schoolwork';
import { streakOf } from '@leeway/core/work/streak';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { Glyph } from '@/components/ui/glyph';
import { Inline, Stack } from '@/components/ui/stack';
import { StyledText } from '@/components/ui/styled-text';
import { useHistoryRead } from '@/contexts/planner-context';
import { nudgeLine } from '@/lib/format/plan-lines';
import { momentText } from '@/lib/format/when';
import { EveningLine } from './evening-line';

interface Props {
  work: Schoolwork;
  slots: readonly Slot[];
  now: Instant;
}

export function TonightCard({ work, slots, now }: Props): ReactNode {
  const { t } = useTranslation();
  const { zone } = work;
  const windows = windowsOn(work.availability, zone.dayOf(now));
  const [first, last] = [windows[0], windows.at(-1)];
  const next = slots.find(({ tick }) => !tick) ?? firstSlotFrom(work, tonightSpan(work, now).end);
  const nudge = nudgeAt(work, now);
  const streak = useHistoryRead() ? streakOf(work) : undefined;
  return (
    <Card look="tinted" gap="medium">
      {first && last && (
        <EveningLine
          evening={{ start: first.start, end: last.end }}
          slots={slots}
          zone={zone}
          now={now}
        />
      )}
      {next && (
        <Stack gap="hair">
          <StyledText size="overline" tone="quiet">
            {t(endOf(next) <= now ? 'today.stillOpen' : 'today.next', {
              when: momentText(next.start, zone, now),
            })}
          </StyledText>
          <StyledText size="title" numberOfLines={2}>
            {t('step.ofAssignment', { step: next.step.title, title: next.assignment.title })}
          </StyledText>
        </Stack>
      )}
      <Stack gap="tight">
        <StyledText tone="quiet">{nudge ? nudgeLine(nudge) : t('nudge.clear')}</StyledText>
        <Inline gap="tight">
          <Glyph name="leaf-outline" size={14} />
          <StyledText size="detail" tone="accent" style={{ flexShrink: 1, fontWeight: '600' }}>
            {streak === undefined ? ' ' : t('today.streak', { count: streak })}
          </StyledText>
        </Inline>
      </Stack>
    </Card>
  );
}
