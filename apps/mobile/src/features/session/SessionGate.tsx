import { QueryClientProvider } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { NewerFormatError } from '../../api/engine/journal';
import { errorMessage } from '../../api/http';
import { queryClient } from '../../api/queryClient';
import { useMirrorState } from '../../api/replica';
import { followSession, resumeSession, leaveAccount, useSession } from '../../api/session';
import { syncNow, useConnection } from '../../api/sync';
import { Action } from '../../components/Action';
import { Blank } from '../../components/Blank';
import { Column } from '../../components/Flex';
import { lazyModule } from '../../components/lazyModule';
import { LoadingRows } from '../../components/LoadingRows';
import { NotLoaded } from '../../components/NotLoaded';
import { PageBanner } from '../../components/ScreenPage';
import { Txt } from '../../components/Txt';
import { afterPaint } from '../../state/afterPaint';
import { readReminderAccess } from '../reminders/reconciler';
import { DoorPage } from './DoorPage';
import { OfflineBanner } from './OfflineBanner';

const banner = <OfflineBanner />;

const useSignIn = lazyModule(() => import('./SignIn'));

function LazySignIn(): ReactElement {
  const { module, failed } = useSignIn();
  return module ? <module.SignIn /> : <DoorPage>{failed && <NotLoaded />}</DoorPage>;
}

/** Signed in, but with nothing to show yet. An empty Dashboard here would be a lie. */
function Waiting(): ReactElement {
  const { t } = useTranslation(['session', 'common']);
  const unopened = useSession((session) => session.failure);
  const unfetched = useConnection().failure;
  const failure = unopened ?? unfetched;
  return (
    <DoorPage>
      <Column>
        {failure ? (
          <Blank
            tone="caution"
            icon={unopened ? HardDrive : CloudOff}
            title={t(unopened ? 'notOpened' : 'notFetched')}
            body={failure instanceof NewerFormatError ? t('newerFormat') : errorMessage(failure)}
            action={{ label: t('common:retry'), onPress: unopened ? resumeSession : syncNow }}
          />
        ) : (
          <>
            <Txt type="caption">{t('fetching')}</Txt>
            <LoadingRows />
          </>
        )}
        {failure ? <Action label={t('signOut')} onPress={() => void leaveAccount()} /> : null}
      </Column>
    </DoorPage>
  );
}

function Gate({ children }: PropsWithChildren): ReactElement {
  const status = useSession((session) => session.status);
  const hasPulled = useMirrorState(({ position }) => position !== undefined);
  useEffect(() => {
    if (status === 'opening') readReminderAccess();
    // Loaded ahead, since a sign-out may come with no network.
    if (status === 'signedIn') return afterPaint(useSignIn.load);
  }, [status]);
  if (status === 'opening') return <DoorPage />;
  if (status === 'signedOut') return <LazySignIn />;
  if (status === 'failed' || !hasPulled) return <Waiting />;
  return <PageBanner value={banner}>{children}</PageBanner>;
}

/** Shows its children once someone is signed in and their records are on the device. */
export function SessionGate({ children }: PropsWithChildren): ReactElement {
  useEffect(followSession, []);
  return (
    <QueryClientProvider client={queryClient}>
      <Gate>{children}</Gate>
    </QueryClientProvider>
  );
}
