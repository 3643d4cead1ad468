import { space, type Tone } from '@bookbox/design';
import { formatMoney, isFinished, priceOfPreorder, type PreorderEntry } from '@bookbox/rules';
import type { PreorderStatus } from '@bookbox/schemas';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Action } from '../../components/Action';
import { Column, Inline } from '../../components/Flex';
import { Panel } from '../../components/Panel';
import { Tag } from '../../components/Tag';
import { Touch } from '../../components/Touch';
import { Txt } from '../../components/Txt';
import { dateLabel } from '../../locales/dates';
import { BookCover } from '../library/BookCover';
import { BookHeading } from '../library/BookHeading';
import { useOwnedEditions } from './usePreorders';

const TONES: Record<PreorderStatus, Tone> = {
  wishlist: 'neutral',
  ordered: 'accent',
  shipped: 'note',
  received: 'good',
  cancelled: 'neutral',
};

export const PreorderCard = memo(function PreorderCard({
  preorder,
  edition,
}: PreorderEntry): ReactElement {
  const isOwned = useOwnedEditions().has(edition.id);
  const { t } = useTranslation('preorders');
  const navigation = useNavigation();
  const { id, editionId, status, store, orderedAt, expectedAt } = preorder;
  const cost = priceOfPreorder(preorder);
  const byline = [edition.author, store].filter(Boolean).join(' · ');
  const when =
    expectedAt && !isFinished(status)
      ? t('expected', { date: dateLabel(expectedAt) })
      : orderedAt && t('ordered', { date: dateLabel(orderedAt) });
  return (
    <Panel flush>
      <Touch style={styles.body} onPress={() => navigation.navigate('PreorderForm', { id })}>
        <BookCover title={edition.title} width={48} />
        <Column gap="xs" grow>
          <BookHeading title={edition.title} byline={byline} />
          {when ? <Txt type="caption">{when}</Txt> : null}
          <Inline wrap>
            {cost && <Txt type="figure">{formatMoney(cost.price, cost.currency)}</Txt>}
            {status !== 'wishlist' && <Tag label={t(`statuses.${status}`)} tone={TONES[status]} />}
            {isOwned && <Tag label={t('inLibrary')} />}
          </Inline>
        </Column>
      </Touch>
      {status === 'received' && !isOwned && (
        <Action
          icon={Plus}
          label={t('addCopy')}
          aria-label={t('addCopyOf', { title: edition.title })}
          style={styles.action}
          onPress={() => navigation.navigate('CopyForm', { editionId, acquiredVia: 'preorder' })}
        />
      )}
    </Panel>
  );
});

const styles = StyleSheet.create({
  body: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  action: { marginHorizontal: space.md, marginBottom: space.sm },
});
