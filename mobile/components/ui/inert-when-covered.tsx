import type { ReactNode } from 'react';

/** Phones already keep focus out of a covered screen. */
export const InertWhenCovered = ({ children }: { children: ReactNode }): ReactNode => children;
