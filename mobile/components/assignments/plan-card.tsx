import type { Instant, Zone } from '@leeway/core/time/zone';
import type { Assignment } from '@leeway/core/work/assignment-view';
import { outlookOf } from '@leeway/core/work/outlook';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { Stack } from '@/components/ui/stack';
import { StyledText } from '@/components/ui/styled-text';
import { minutesLine, outlookNotes } from '@/lib/format/plan-lines';
import { RunwayRow } from './runway-row';

/** The runway, and the sentences that explain its length and its minutes. */
export function PlanCard({
  assignment,
  zone,
  now,
}: {
  assignment: Assignment;
  zone: Zone;
  now: Instant;
}): ReactNode {
  const outlook = outlookOf(assignment, zone, now);
  return (
    <Card gap="medium">
      <RunwayRow assignment={assignment} runway={outlook.runway} zone={zone} now={now} />
      <Stack gap="tight">
        {outlookNotes(assignment, outlook).map((note) => (
          <StyledText key={note}>{note}</StyledText>
        ))}
        <StyledText size="detail" tone="quiet">
          {minutesLine(assignment, assignment.steps)}
        </StyledText>
      </Stack>
    </Card>
  );
}
