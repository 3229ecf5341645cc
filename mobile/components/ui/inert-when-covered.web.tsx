import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

const FILL = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 } as const;

/** Keeps the Tab key out of a screen that is behind a sheet or another tab. */
export function InertWhenCovered({ children }: { children: ReactNode }): ReactNode {
  return (
    <div inert={!useIsFocused()} style={FILL}>
      {children}
    </div>
  );
}
