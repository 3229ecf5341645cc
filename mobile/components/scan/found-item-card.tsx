import type { Day } from '@leeway/core/time/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TemplateChips, WeightField } from '@/components/assignments/assignment-fields';
import { Card } from '@/components/ui/card';
import { DayField } from '@/components/ui/day-field';
import { Inline, Stack } from '@/components/ui/stack';
import { StyledText } from '@/components/ui/styled-text';
import { TextField } from '@/components/ui/text-field';
import { TickBox } from '@/components/ui/tick-box';
import type { FieldProps } from '@/hooks/use-form';
import { dateText } from '@/lib/format/when';
import { withTemplate } from '@/lib/forms/assignment-form';
import type { FoundItem } from '@/lib/forms/scan-review-form';

interface Props {
  item: FoundItem;
  today: Day;
  errorAt: (name: keyof FoundItem) => string | undefined;
  onChange: (change: Partial<FoundItem>) => void;
}

export function FoundItemCard({ item, today, errorAt, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const field = (name: 'title' | 'dueDay' | 'gradeWeightPct'): FieldProps<string> => ({
    value: item[name],
    error: errorAt(name),
    onChange: (value) => onChange({ [name]: value }),
  });
  return (
    <Card gap="medium" role="group" aria-label={item.title}>
      <Inline gap="tight" style={{ marginLeft: -10 }}>
        <TickBox
          label={t('scan.importItem', { title: item.title })}
          ticked={item.wanted}
          onToggle={() => onChange({ wanted: !item.wanted })}
        />
        <Stack fill gap="hair">
          <StyledText size="title">{item.title}</StyledText>
          <StyledText size="detail" tone="quiet">
            {[dateText(item.dueDay, today), item.caution && t(`scan.caution.${item.caution}`)]
              .filter(Boolean)
              .join(' · ')}
          </StyledText>
        </Stack>
      </Inline>
      {item.wanted && (
        <>
          <TextField label={t('editor.title')} {...field('title')} />
          <DayField
            label={t('editor.dueDay')}
            today={today}
            beside={<WeightField {...field('gradeWeightPct')} />}
            {...field('dueDay')}
          />
          <TemplateChips
            value={item.templateId}
            onChange={(templateId) => onChange(withTemplate(templateId))}
          />
        </>
      )}
    </Card>
  );
}
