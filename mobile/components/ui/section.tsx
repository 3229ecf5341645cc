import type { ReactNode } from 'react';
import { useIsTablet } from '@/hooks/use-is-tablet';
import { Inline, Stack } from './stack';
import { StyledText } from './styled-text';

export function Section({
  title,
  aside,
  children,
}: {
  title: string;
  aside?: ReactNode;
  children?: ReactNode;
}): ReactNode {
  return (
    <Stack>
      <Inline wrap style={{ justifyContent: 'space-between' }}>
        <StyledText role="heading" size="section" style={{ flexShrink: 1 }}>
          {title}
        </StyledText>
        {aside}
      </Inline>
      {children}
    </Stack>
  );
}

/** Side by side on a tablet, one above the other on a phone. */
export function TwoColumns({ first, second }: { first: ReactNode; second: ReactNode }): ReactNode {
  const isTablet = useIsTablet();
  return (
    <Stack gap="section" style={isTablet && { flexDirection: 'row', alignItems: 'flex-start' }}>
      <Stack gap="card" fill={isTablet}>
        {first}
      </Stack>
      <Stack gap="card" fill={isTablet}>
        {second}
      </Stack>
    </Stack>
  );
}
