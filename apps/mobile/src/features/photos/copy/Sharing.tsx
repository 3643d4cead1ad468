import { sharingStatus } from '@bookbox/rules';
import type { Photo } from '@bookbox/schemas';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Action } from '../../../components/Action';
import { Inline } from '../../../components/Flex';
import { Notice } from '../../../components/Notice';
import { Tag } from '../../../components/Tag';
import { setSharing } from '../photoEdits';
import { ShareSheet } from './ShareSheet';

const STATUS_TONES = [
  ['approved', 'good'],
  ['pending', 'caution'],
  ['rejected', 'danger'],
  ['private', 'neutral'],
] as const;

export function Sharing({ copyId, photos }: { copyId: string; photos: Photo[] }): ReactElement {
  const { t } = useTranslation('photos');
  const [isAsking, setAsking] = useState(false);
  const name = photos.find(({ shared }) => shared)?.creditName;
  return (
    <>
      {name ? (
        <Notice tone="neutral" icon={Users} title={t('sharing.sharedAs', { name })}>
          <Inline wrap>
            {STATUS_TONES.map(([status, tone]) => {
              const count = photos.filter((photo) => sharingStatus(photo) === status).length;
              return (
                count > 0 && (
                  <Tag key={status} tone={tone} label={t(`counts.${status}`, { count })} />
                )
              );
            })}
          </Inline>
          <Action
            label={t('sharing.stop')}
            onPress={() => void setSharing(copyId, { shared: false })}
          />
        </Notice>
      ) : (
        <Action
          kind="quiet"
          icon={Users}
          label={t('sharing.start')}
          onPress={() => setAsking(true)}
        />
      )}
      {isAsking && <ShareSheet copyId={copyId} onClose={() => setAsking(false)} />}
    </>
  );
}
