import { averageScore } from '@bookbox/rules';
import { TOP_SCORE, type Measure, type Subscription } from '@bookbox/schemas';
import Star from 'lucide-react-native/icons/star';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { readRecordMap, saveChanges, useRecord } from '../../api/records';
import { Column, Inline } from '../../components/Flex';
import { Panel } from '../../components/Panel';
import { Touch } from '../../components/Touch';
import { Txt } from '../../components/Txt';
import { usePalette } from '../../theme/palette';

const SCORES = Array.from({ length: TOP_SCORE }, (_, at) => at + 1);

interface StarsProps {
  label: string;
  value: number | undefined;
  onChange(score: number): void;
}

const StarMark = memo(function StarMark({ lit }: { lit: boolean }): ReactElement {
  const { accent, fieldLine } = usePalette();
  const colour = lit ? accent.ink : fieldLine;
  return <Star aria-hidden size={24} color={colour} fill={lit ? colour : 'none'} />;
});

function Stars({ label, value = 0, onChange }: StarsProps): ReactElement {
  const { t } = useTranslation('membership');
  return (
    <Inline gap="none" role="radiogroup" aria-label={label}>
      {SCORES.map((score) => (
        <Touch
          key={score}
          role="radio"
          aria-checked={score === value}
          aria-label={t('review.score', { score })}
          style={styles.star}
          onPress={() => onChange(score)}
        >
          <StarMark lit={score <= value} />
        </Touch>
      ))}
    </Inline>
  );
}

interface Props {
  subscription: Subscription;
  measures: Measure[];
}

export const ReviewCard = memo(function ReviewCard({
  subscription: { id, name },
  measures,
}: Props): ReactElement {
  const { t } = useTranslation('membership');
  const review = useRecord('reviews', id);
  const average = averageScore(review);
  const rate = (measure: Measure, score: number): void => {
    const scores = { ...readRecordMap('reviews').get(id)?.scores, [measure]: score };
    void saveChanges([
      { op: 'put', kind: 'reviews', id, fields: { subscriptionId: id, measures, scores } },
    ]);
  };
  return (
    <Panel>
      <Inline spread>
        <Txt type="heading" role="heading" aria-level={2}>
          {name}
        </Txt>
        <Txt type="caption" style={styles.average}>
          {average ? t('review.score', { score: average }) : t('review.unrated')}
        </Txt>
      </Inline>
      <Column gap="none">
        {measures.map((measure) => (
          <Inline key={measure} gap="none" spread wrap>
            <Txt ink="faint">{t(`measures.${measure}`)}</Txt>
            <Stars
              label={`${name}, ${t(`measures.${measure}`)}`}
              value={review?.scores[measure]}
              onChange={(score) => rate(measure, score)}
            />
          </Inline>
        ))}
      </Column>
    </Panel>
  );
});

const styles = StyleSheet.create({
  star: { alignItems: 'center', justifyContent: 'center' },
  average: { flexShrink: 0 },
});
