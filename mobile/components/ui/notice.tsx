import type { ReactNode } from 'react';
import { Card } from './card';
import { StyledText } from './styled-text';

interface Props {
  text: string;
  /** Amber, and announced: something did not work. */
  problem?: boolean;
  children?: ReactNode;
}

/** An empty or failed state: what is so, and below it what to do next. */
export function Notice({ text, problem, children }: Props): ReactNode {
  return (
    <Card look={problem ? 'amber' : 'paper'} gap="medium">
      <StyledText role={problem ? 'alert' : undefined} tone={problem ? 'amber' : 'quiet'}>
        {text}
      </StyledText>
      {children}
    </Card>
  );
}
