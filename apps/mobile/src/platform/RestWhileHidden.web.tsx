import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { Freeze } from 'react-freeze';

/**
 * Stops drawing its children while their screen is hidden. In a browser a hidden screen has no
 * size, so a long list would find room for every one of its rows.
 */
export function RestWhileHidden({ children }: PropsWithChildren): ReactNode {
  return <Freeze freeze={!useIsFocused()}>{children}</Freeze>;
}
