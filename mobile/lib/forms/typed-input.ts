import { field } from '@leeway/core/records/fields';
import { t } from 'i18next';
import { z } from 'zod';

// Schemas that turn text, as people type it, into a field's value or a message that names the cause.

type Typed<Value> = z.ZodType<Value, string>;

const tidy = (text: string): string => text.replace(/[\s\0]+/g, ' ').trim();

/** "25", "25 %", "12,5" and ".5". "1,000" could be one or a thousand, so it is not read. */
export function readNumber(text: string): number | undefined {
  const digits = text.normalize('NFKC').trim().replace(/^%|%$/, '').trim();
  if (!/^(\d+[.,]?\d*|[.,]\d+)$/.test(digits) || /^[1-9]\d{0,2},\d{3}$/.test(digits))
    return undefined;
  return Number(digits.replace(',', '.'));
}

/** "90", "90 min", "1.5 h", "1h30" and "1:30". */
export function readMinutes(text: string): number | undefined {
  const parts =
    /^(?:([\d.,]+) ?(?::|h(?:ours?|rs?)?) ?)?(?:([\d.,]+) ?(?:m(?:in(?:ute)?s?)?\.?)?)?$/i.exec(
      tidy(text.normalize('NFKC')),
    );
  if (!parts?.[0]) return undefined;
  const [hours, minutes] = [readNumber(parts[1] ?? '0'), readNumber(parts[2] ?? '0')];
  return hours === undefined || minutes === undefined
    ? undefined
    : Math.round(hours * 60 + minutes);
}

function typed<Value>(
  read: (text: string) => unknown,
  rule: z.ZodType<Value>,
  message: (text: string) => string,
): Typed<Value> {
  return z.string().transform((text, context) => {
    const result = rule.safeParse(read(text));
    if (result.success) return result.data;
    context.addIssue(message(text));
    return z.NEVER;
  });
}

export const typedText = (
  rule: z.ZodString,
  whenEmpty: () => string = () => t('input.empty'),
): Typed<string> =>
  typed(tidy, rule, (text) =>
    tidy(text) ? t('input.tooLong', { count: rule.maxLength ?? 0 }) : whenEmpty(),
  );

export const typedNumber = (rule: z.ZodNumber, message?: () => string): Typed<number> =>
  typed(
    readNumber,
    rule,
    message ?? (() => t('input.number', { min: rule.minValue, max: rule.maxValue })),
  );

export const typedMinutes = (rule: z.ZodNumber): Typed<number> =>
  typed(readMinutes, rule, () => t('input.minutes', { min: rule.minValue, max: rule.maxValue }));

/** An empty weight is no weight. */
export const typedWeight: Typed<number> = typed(
  (text) => (tidy(text) ? readNumber(text) : 0),
  field.percent,
  () => t('input.weight'),
);

export const typedAs = <Value>(rule: z.ZodType<Value>, message: () => string): Typed<Value> =>
  typed((text) => text, rule, message);

export const pickedTime = typedAs(field.clockTime, () => t('input.time'));
export const pickedDay = typedAs(field.day, () => t('input.day'));
