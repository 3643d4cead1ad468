import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { useContext, type PropsWithChildren, type ReactNode } from 'react';

function InScreen({ children }: PropsWithChildren): ReactNode {
  return useIsFocused() && children;
}

/** Draws its children unless their screen is covered or closed. */
export function WhileFocused({ children }: PropsWithChildren): ReactNode {
  return useContext(NavigationContext) ? <InScreen>{children}</InScreen> : children;
}
