import { sortByName } from '@bookbox/rules';
import { MEASURES } from '@bookbox/schemas';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordMap, useRecords } from '../../api/records';
import { ScreenPage } from '../../components/ScreenPage';
import { PageList } from '../../components/PageList';
import { MeasurePicker } from '../../features/membership/MeasurePicker';
import { ReviewCard } from '../../features/membership/ReviewCard';
import { TooFewBoxesPage } from '../../features/membership/TooFewBoxesPage';
import { UpsellPage } from '../../features/membership/UpsellPage';
import { useIsMember } from '../../features/membership/useIsMember';

export function ReviewScreen(): ReactElement {
  const { t } = useTranslation('membership');
  const isMember = useIsMember();
  const subscriptions = useRecords('subscriptions');
  const reviews = useRecordMap('reviews');
  const boxes = useMemo(() => sortByName(subscriptions), [subscriptions]);
  // Joined into text first, so that a new score redraws its own card and no other.
  const picked = boxes
    .map(({ id }) => reviews.get(id))
    .find(Boolean)
    ?.measures.join();
  const measures = useMemo(() => MEASURES.filter((measure) => picked?.includes(measure)), [picked]);
  if (!isMember) return <UpsellPage feature="review" />;
  if (boxes.length === 0) return <TooFewBoxesPage feature="review" />;

  return (
    <ScreenPage fill title={t('review.title')}>
      <PageList
        data={picked ? boxes : []}
        extraData={measures}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={<MeasurePicker measures={measures} />}
        renderItem={({ item }) => <ReviewCard subscription={item} measures={measures} />}
      />
    </ScreenPage>
  );
}
