import { t } from 'i18next';
import { type FailureCode, failureCodeOf } from '@/lib/api/request-failure';

export type FailureLines = Partial<Record<FailureCode | 'other', string>>;

/** `lines` words the failures that mean something particular where the request was made. */
export function failureLine(error: unknown, lines: FailureLines = {}): string {
  const code = failureCodeOf(error) ?? 'other';
  const particular = lines[code];
  if (particular) return particular;
  switch (code) {
    case 'offline':
    case 'too-many-requests':
    case 'wrong-code':
    case 'wrong-identity-token':
    case 'provider-not-configured':
    case 'mail-failed':
    case 'family-full':
    case 'already-in-family':
    case 'needs-family-plan':
    case 'needs-pro':
      return t(`failure.${code}`);
    default:
      return t('failure.other');
  }
}
