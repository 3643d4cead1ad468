import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../../api/http';
import { useModerationQueue } from '../../api/moderation';
import { IconAction } from '../../components/Action';
import { Blank } from '../../components/Blank';
import { LoadingRows } from '../../components/LoadingRows';
import { ScreenPage } from '../../components/ScreenPage';
import { useIsMaintainer } from '../../features/catalog/propose';
import { QueueCard } from '../../features/moderation/QueueCard';

function Queue(): ReactElement {
  const { t } = useTranslation(['catalog', 'common']);
  const { data, error, isPending, isFetching, refetch } = useModerationQueue();
  const reload = (): void => void refetch();
  return (
    <ScreenPage
      title={t('moderation.title')}
      caption={data && t('moderation.waiting', { count: data.total })}
      actions={
        <IconAction
          icon={RefreshCw}
          label={t('moderation.refresh')}
          disabled={isFetching}
          onPress={reload}
        />
      }
    >
      {isPending && <LoadingRows />}
      {error && (
        <Blank
          icon={CloudOff}
          tone="danger"
          title={t('moderation.failedTitle')}
          body={errorMessage(error)}
          action={{ label: t('common:retry'), onPress: reload }}
        />
      )}
      {!error && data?.total === 0 && (
        <Blank
          icon={ShieldCheck}
          tone="good"
          title={t('moderation.emptyTitle')}
          body={t('moderation.emptyBody')}
        />
      )}
      {data?.items.map((item) => (
        <QueueCard key={item.id} item={item} />
      ))}
    </ScreenPage>
  );
}

export function ModerationScreen(): ReactElement {
  const { t } = useTranslation('catalog');
  if (useIsMaintainer()) return <Queue />;
  return (
    <ScreenPage title={t('moderation.title')}>
      <Blank
        icon={ShieldCheck}
        tone="neutral"
        title={t('moderation.notYoursTitle')}
        body={t('moderation.notYoursBody')}
      />
    </ScreenPage>
  );
}
