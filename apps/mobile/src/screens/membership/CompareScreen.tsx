import { COMPARED_BOXES, sortByName } from '@bookbox/rules';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MultiChoiceBox } from '../../components/fields/ChoiceBox';
import { ScreenPage } from '../../components/ScreenPage';
import { Txt } from '../../components/Txt';
import { CompareTable } from '../../features/membership/CompareTable';
import { TooFewBoxesPage } from '../../features/membership/TooFewBoxesPage';
import { UpsellPage } from '../../features/membership/UpsellPage';
import { useIsMember } from '../../features/membership/useIsMember';
import { useBoxes } from '../../features/skips/useBoxes';
import { useAfterPaint } from '../../state/afterPaint';

const { least, most } = COMPARED_BOXES;

export function CompareScreen(): ReactElement {
  const { t } = useTranslation('membership');
  const isMember = useIsMember();
  const states = useBoxes();
  const boxes = useMemo(
    () =>
      sortByName(
        states.map((box) => ({ id: box.subscription.id, name: box.subscription.name, box })),
      ),
    [states],
  );
  const [picked, setPicked] = useState<string[]>();
  const [tooMany, setTooMany] = useState(false);
  const compared = useMemo(
    () =>
      (picked ? boxes.filter(({ id }) => picked.includes(id)) : boxes.slice(0, least)).map(
        ({ box }) => box,
      ),
    [boxes, picked],
  );
  const tabled = useAfterPaint(compared);
  if (!isMember) return <UpsellPage feature="compare" />;
  if (boxes.length < least) return <TooFewBoxesPage feature="compare" />;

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
        value={compared.map(({ subscription }) => subscription.id)}
        onChange={pick}
      />
      {tabled.length >= least && (
        <>
          <CompareTable boxes={tabled} />
          <Txt type="small" ink="faint">
            {t('compare.method')}
          </Txt>
        </>
      )}
    </ScreenPage>
  );
}
