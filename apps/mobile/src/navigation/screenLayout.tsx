import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { BrokenPage } from '../components/BrokenPage';
import { afterPaint } from '../state/afterPaint';
import { PresenceContext, type ScreenPresence } from '../state/inView';

function Presence({ children }: PropsWithChildren): ReactElement {
  const navigation = useNavigation();
  const [returns] = useState(() => new Set<() => void>());
  const [presence] = useState<ScreenPresence>(() => ({
    isInView: () => navigation.isFocused(),
    onReturn(listener) {
      returns.add(listener);
      return () => returns.delete(listener);
    },
  }));
  useEffect(
    () =>
      navigation.addListener('focus', () =>
        afterPaint(() => returns.forEach((listener) => listener())),
      ),
    [navigation, returns],
  );
  return <PresenceContext value={presence}>{children}</PresenceContext>;
}

/** Wraps each screen, so that an edit redraws only the one in view and a fault stops only its own. */
export function screenLayout({ children }: PropsWithChildren): ReactElement {
  return (
    <Presence>
      <ErrorBoundary FallbackComponent={BrokenPage}>{children}</ErrorBoundary>
    </Presence>
  );
}
