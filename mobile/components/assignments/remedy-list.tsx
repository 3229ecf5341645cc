import type { Instant } from '@leeway/core/time/zone';
import type { Schoolwork } from '@leeway/core/work/schoolwork';
import { takeRemedy } from '@leeway/core/work/step-edits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Stack } from '@/components/ui/stack';
import { StyledText } from '@/components/ui/styled-text';
import { Waiting } from '@/components/ui/waiting';
import { useEdit } from '@/hooks/use-edit';
import { useNavigator } from '@/hooks/use-navigator';
import { useRemedies } from '@/hooks/use-remedies';
import { remedyLine, savedLine } from '@/lib/format/plan-lines';

export function RemedyList({
  work,
  id,
  now,
}: {
  work: Schoolwork;
  id: string;
  now: Instant;
}): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const edit = useEdit();
  const remedies = useRemedies(work, id);
  if (!remedies) return <Waiting text={t('remedy.looking')} />;
  return (
    <Stack role="group" aria-label={t('remedy.group')}>
      <StyledText>{t('remedy.intro', { count: remedies.length })}</StyledText>
      {remedies.map((remedy) => (
        <Button
          key={remedy.kind}
          look="outlined"
          label={remedyLine(remedy, work, now)}
          onPress={() =>
            edit(takeRemedy(work, id, remedy), {
              about: id,
              say: (after) => savedLine(after, id, now),
            })
          }
        />
      ))}
      {remedies.length === 0 && (
        <Button
          look="outlined"
          label={t('remedy.editSteps')}
          onPress={() => navigator.navigate('AssignmentEditor', { id })}
        />
      )}
    </Stack>
  );
}
