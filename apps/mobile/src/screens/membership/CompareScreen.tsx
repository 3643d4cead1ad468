import { COMPARED_BOXES, sortByName } from '@bookbox/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MultiChoiceBox } from '../../components/fields/ChoiceBox';
import { ScreenPage } from '../../components/ScreenPage';
import { Txt } from '../../components/Txt';
import { CompareTable } from '../../features/membership/CompareTable';
import { TooFewBoxesPage } from '../../features/membership/TooFewBoxesPage';
import { UpsellPage } from '../../features/membership/UpsellPage';
import { useIsMember } from '../../features/membership/useIsMember';
import { useBoxes } from '../../features/skips/useBoxes';

const { least, most } = COMPARED_BOXES;

export function CompareScreen(): ReactElement {
  const { t } = useTranslation('membership');
  const isMember = useIsMember();
  const boxes = sortByName(useBoxes().map((box) => ({ ...box.subscription, box })));
  const [picked, setPicked] = useState<string[]>();
  const [tooMany, setTooMany] = useState(false);
  if (!isMember) return <UpsellPage feature="compare" />;
  if (boxes.length < least) return <TooFewBoxesPage feature="compare" />;

  const compared = picked ? boxes.filter(({ id }) => picked.includes(id)) : boxes.slice(0, least);
  const pick = (ids: string[]): void => {
    setTooMany(ids.length > most);
    if (ids.length <= most) setPicked(ids);
  };
  return (
    <ScreenPage title={t('compare.title')}>
      <MultiChoiceBox
        label={t('compare.boxes')}
        hint={t('compare.boxesHint', COMPARED_BOXES)}
        error={tooMany ? t('compare.tooMany', COMPARED_BOXES) : undefined}
        choices={boxes.map(({ id, name }) => ({ value: id, label: name }))}
        value={compared.map(({ id }) => id)}
        onChange={pick}
      />
      {compared.length >= least && (
        <>
          <CompareTable boxes={compared.map(({ box }) => box)} />
          <Txt type="small" ink="faint">
            {t('compare.method')}
          </Txt>
        </>
      )}
    </ScreenPage>
  );
}
