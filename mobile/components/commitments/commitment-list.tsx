import { currentCommitments } from '@leeway/core/work/commitments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import type { GlyphName } from '@/components/ui/glyph';
import { MenuGroup, MenuRow } from '@/components/ui/menu';
import { Notice } from '@/components/ui/notice';
import { Stack } from '@/components/ui/stack';
import { useWork } from '@/contexts/planner-context';
import { useNavigator } from '@/hooks/use-navigator';
import { useNow } from '@/hooks/use-now';
import { dateText, rangeText, weekdaysText } from '@/lib/format/when';

const ICONS = {
  practice: 'fitness-outline',
  shift: 'briefcase-outline',
  family: 'home-outline',
  other: 'ellipse-outline',
} satisfies Record<string, GlyphName>;

export function CommitmentList(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const work = useWork();
  const today = work.zone.dayOf(useNow());
  const commitments = currentCommitments(work.commitments, today).sort((a, b) =>
    `${a.date ?? '0'} ${a.start}` < `${b.date ?? '0'} ${b.start}` ? -1 : 1,
  );
  return (
    <Stack gap="medium">
      {commitments.length === 0 ? (
        <Notice text={t('commitments.empty')} />
      ) : (
        <MenuGroup>
          {commitments.map(
            ({ id, title, category, date, weekdays = [], skipDates, start, end }) => (
              <MenuRow
                key={id}
                icon={ICONS[category]}
                label={title}
                value={[
                  date ? dateText(date, today) : weekdaysText(weekdays),
                  rangeText({ start, end }),
                  ...skipDates
                    .filter((day) => day >= today)
                    .map((day) => t('commitments.skipping', { day: dateText(day, today) })),
                ].join(' · ')}
                onPress={() => navigator.navigate('CommitmentEditor', { id })}
              />
            ),
          )}
        </MenuGroup>
      )}
      <Button
        icon="add"
        label={t('commitments.add')}
        onPress={() => navigator.navigate('CommitmentEditor')}
      />
    </Stack>
  );
}
