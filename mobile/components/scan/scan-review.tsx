import type { SyllabusItem } from '@leeway/core/api/contract';
import { type AssignmentDetails, saveAssignment } from '@leeway/core/work/assignment-edits';
import { standingOf } from '@leeway/core/work/outlook';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SubjectChips } from '@/components/assignments/assignment-fields';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/labelled';
import { Page } from '@/components/ui/page';
import { useWork } from '@/contexts/planner-context';
import { useEdit } from '@/hooks/use-edit';
import { useForm } from '@/hooks/use-form';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useNavigator } from '@/hooks/use-navigator';
import { useNow } from '@/hooks/use-now';
import { scanReviewSchema, scanReviewValues } from '@/lib/forms/scan-review-form';
import { FoundItemCard } from './found-item-card';

/** The scan's second half: check what was found, and import it. */
export function ScanReview({ found }: { found: readonly SyllabusItem[] }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const work = useWork();
  const now = useNow();
  const edit = useEdit();
  const form = useForm(scanReviewSchema(work.zone, now), () => scanReviewValues(found, work, now));
  const allowLeaving = useLeaveGuard(form.edited);
  const { items } = form.values;
  const count = items.filter(({ wanted }) => wanted).length;

  const importAll = (assignments: AssignmentDetails[]): void => {
    const saved = edit(
      assignments.flatMap((details) => saveAssignment(work, details)),
      {
        say({ active }) {
          const short = active.filter(
            (one) =>
              assignments.some(({ id }) => id === one.id) && standingOf(one, now) === 'short',
          );
          return [
            t('scan.imported', { count }),
            short.length > 0 && t('scan.someShort', { count: short.length }),
          ]
            .filter(Boolean)
            .join(' ');
        },
      },
    );
    if (!saved) return;
    allowLeaving();
    navigator.popTo('Tabs', { screen: 'Assignments' });
  };
  const footer = (
    <>
      {form.hasErrors && (
        <FieldError error={form.errorAt('subjectId') ?? t('common.checkFields')} />
      )}
      <Button
        look="filled"
        disabled={count === 0}
        label={t('scan.import', { count })}
        onPress={() => form.submit(importAll)}
      />
    </>
  );
  return (
    <Page
      leave="back"
      title={t('scan.found', { count: items.length })}
      subtitle={t('scan.reviewHint')}
      footer={footer}
    >
      <SubjectChips subjects={work.subjects} {...form.field('subjectId')} />
      {items.map((item, index) => (
        <FoundItemCard
          key={item.id}
          item={item}
          today={work.zone.dayOf(now)}
          errorAt={(name) => form.errorAt('items', index, name)}
          onChange={(change) =>
            form.change({
              items: items.map((other) => (other === item ? { ...item, ...change } : other)),
            })
          }
        />
      ))}
    </Page>
  );
}
