import type { Instant, Zone } from '@leeway/core/time/zone';
import type { Assignment } from '@leeway/core/work/assignment-view';
import { outlookOf } from '@leeway/core/work/outlook';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { Stack } from '@/components/ui/stack';
import { StyledText } from '@/components/ui/styled-text';
import { heavyLine, minutesLine, startLine } from '@/lib/format/plan-lines';
import { RunwayRow } from './runway-row';

interface Props {
  assignment: Assignment;
  zone: Zone;
  now: Instant;
  /** The editor says it beside the weight instead. */
  withoutHeavyLine?: boolean;
}

/** The runway, and the sentences that explain its length and its minutes. */
export function PlanCard({ assignment, zone, now, withoutHeavyLine }: Props): ReactNode {
  const outlook = outlookOf(assignment, zone, now);
  const heavy = !withoutHeavyLine && heavyLine(assignment, outlook);
  const start = startLine(outlook);
  return (
    <Card gap="medium">
      <RunwayRow assignment={assignment} runway={outlook.runway} zone={zone} now={now} />
      <Stack gap="tight">
        {heavy && <StyledText>{heavy}</StyledText>}
        {start && <StyledText>{start}</StyledText>}
        <StyledText size="detail" tone="quiet">
          {minutesLine(assignment, assignment.steps)}
        </StyledText>
      </Stack>
    </Card>
  );
}
