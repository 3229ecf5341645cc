import type { ReactNode } from 'react';
import { Stack } from './stack';
import { StyledText } from './styled-text';

export interface LabelledProps {
  label: string;
  /** The label is only spoken, for a field whose row already says what it is. */
  quietLabel?: boolean;
  hint?: string;
  error?: string;
}

export function FieldError({ error }: { error: string | undefined }): ReactNode {
  return error ? (
    <StyledText role="alert" size="detail" tone="amber">
      {error}
    </StyledText>
  ) : null;
}

export function Labelled({
  label,
  quietLabel,
  hint,
  error,
  children,
}: LabelledProps & { children: ReactNode }): ReactNode {
  return (
    <Stack gap="tight">
      {!quietLabel && <StyledText size="strong">{label}</StyledText>}
      {children}
      <FieldError error={error} />
      {hint && !error ? (
        <StyledText size="detail" tone="quiet">
          {hint}
        </StyledText>
      ) : null}
    </Stack>
  );
}
