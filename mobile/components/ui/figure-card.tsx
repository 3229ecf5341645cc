import type { ReactNode } from 'react';
import { Card } from './card';
import { Inline, Stack } from './stack';
import { StyledText } from './styled-text';

interface Props {
  figures: readonly { label: string; value: string }[];
  note?: string;
}

/** One or two headline numbers, side by side. */
export function FigureCard({ figures, note }: Props): ReactNode {
  return (
    <Card look="tinted">
      <Inline top gap="card" aria-live="polite">
        {figures.map(({ label, value }) => (
          <Stack
            key={label}
            fill
            gap="hair"
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
          >
            <StyledText size="overline" tone="quiet">
              {label}
            </StyledText>
            <StyledText size="screen" maxFontSizeMultiplier={1.4}>
              {value}
            </StyledText>
          </Stack>
        ))}
      </Inline>
      {note && (
        <StyledText size="detail" tone="quiet">
          {note}
        </StyledText>
      )}
    </Card>
  );
}
