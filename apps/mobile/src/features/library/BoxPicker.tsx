import { boxChoices, type EditionBox } from '@bookbox/rules';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../api/records';
import { SelectBox } from '../../components/fields/SelectBox';
import { TextBox } from '../../components/fields/TextBox';
import { Column } from '../../components/Flex';

interface Props {
  value: EditionBox;
  error?: string;
  onChange(box: EditionBox): void;
}

const NO_BOX: EditionBox = { boxId: null, boxName: '' };
const TYPED = Symbol('typed');

/** The box that a book came in: one of the user's, one from the catalog, or a typed name. */
export function BoxPicker({ value, error, onChange }: Props): ReactElement {
  const { t } = useTranslation('library');
  const subscriptions = useRecords('subscriptions');
  const editions = useRecords('editions');
  const catalog = useRecords('boxes');
  const boxes = useMemo(
    () => boxChoices(subscriptions, editions, catalog),
    [subscriptions, editions, catalog],
  );
  const [isTyping, setTyping] = useState(false);
  const isListed = !value.boxName || boxes.some(({ boxName }) => boxName === value.boxName);
  const listed = isListed || isTyping ? boxes : [value, ...boxes];

  const pick = (name: string | symbol): void => {
    setTyping(name === TYPED);
    onChange(listed.find(({ boxName }) => boxName === name) ?? NO_BOX);
  };
  return (
    <Column>
      <SelectBox<string | symbol>
        label={t('copy.box')}
        choices={[
          { value: '', label: t('form.noBox') },
          { value: TYPED, label: t('form.otherBox') },
          ...listed.map(({ boxName }) => ({ value: boxName, label: boxName })),
        ]}
        value={isTyping ? TYPED : value.boxName}
        onChange={pick}
      />
      {isTyping && (
        <TextBox
          label={t('form.boxName')}
          error={error}
          value={value.boxName}
          onChangeText={(boxName) => onChange({ boxId: null, boxName })}
        />
      )}
    </Column>
  );
}
