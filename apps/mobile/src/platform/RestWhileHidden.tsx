import type { PropsWithChildren, ReactNode } from 'react';

/** A phone's hidden screens keep their size and are frozen by the navigator. */
export function RestWhileHidden({ children }: PropsWithChildren): ReactNode {
  return children;
}
