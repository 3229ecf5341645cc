import type { Instant, Zone } from '@leeway/core/time/zone';
import type { Assignment } from '@leeway/core/work/assignment-view';
import { outlookOf } from '@leeway/core/work/outlook';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Glyph } from '@/components/ui/glyph';
import { Inline, Stack } from '@/components/ui/stack';
import { StyledText } from '@/components/ui/styled-text';
import { verdictLine } from '@/lib/format/plan-lines';

/** "Fits: 4 evenings, done by Wed", or what stands in the way. */
export function Verdict({
  assignment,
  zone,
  now,
}: {
  assignment: Assignment;
  zone: Zone;
  now: Instant;
}): ReactNode {
  const { t } = useTranslation();
  const outlook = outlookOf(assignment, zone, now);
  const settled = outlook.standing === 'fits' || outlook.standing === 'done';
  const tone = settled ? 'accent' : 'amber';
  return (
    <Inline top aria-live="polite">
      <Glyph name={settled ? 'checkmark-circle' : 'time-outline'} tone={tone} />
      <Stack fill gap="hair">
        <StyledText size="strong" tone={tone}>
          {verdictLine(outlook, zone, now)}
        </StyledText>
        {outlook.shortMin > 0 && (
          <StyledText tone={tone}>{t('verdict.lacks', { count: outlook.shortMin })}</StyledText>
        )}
      </Stack>
    </Inline>
  );
}
