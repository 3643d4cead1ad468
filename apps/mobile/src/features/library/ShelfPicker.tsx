import { sortByName } from '@bookbox/rules';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../api/records';
import { Action } from '../../components/Action';
import { SelectSheet } from '../../components/fields/SelectBox';
import { FilterChip } from '../../components/FilterChip';
import { Inline } from '../../components/Flex';
import { NameSheet } from './NameSheet';

interface Props {
  value: readonly string[];
  /** Shelves that only some of several copies are on. */
  partly?: readonly string[];
  /** Gets all the shelves now chosen, then the one that was tapped. */
  onChange(shelfIds: string[], tapped: string): void;
}

/** An import can bring hundreds of shelves; those past this many are found by search. */
const MOST_SHOWN = 12;

export const ShelfPicker = memo(function ShelfPicker({
  value,
  partly = [],
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation('library');
  const records = useRecords('shelves');
  const shelves = useMemo(() => sortByName(records), [records]);
  const [sheet, setSheet] = useState<'new' | 'more'>();
  const shown = shelves.filter(
    ({ id }, at) => at < MOST_SHOWN || value.includes(id) || partly.includes(id),
  );
  const toggle = (id: string): void =>
    onChange(value.includes(id) ? value.filter((other) => other !== id) : [...value, id], id);
  const close = (): void => setSheet(undefined);
  return (
    <Inline wrap role="group" aria-label={t('shelves.title')} style={closeRows}>
      {shown.map(({ id, name }) => (
        <FilterChip
          key={id}
          label={name}
          on={value.includes(id)}
          icon={partly.includes(id) ? Minus : undefined}
          onPress={() => toggle(id)}
        />
      ))}
      {shown.length < shelves.length && (
        <Action kind="quiet" label={t('shelves.more')} onPress={() => setSheet('more')} />
      )}
      <Action kind="quiet" icon={Plus} label={t('shelves.new')} onPress={() => setSheet('new')} />
      {sheet === 'new' && <NameSheet kind="shelves" onSaved={toggle} onClose={close} />}
      {sheet === 'more' && (
        <SelectSheet
          label={t('shelves.more')}
          choices={shelves
            .filter((shelf) => !shown.includes(shelf))
            .map(({ id, name }) => ({ value: id, label: name }))}
          value={null}
          onChange={toggle}
          onClose={close}
        />
      )}
    </Inline>
  );
});

const closeRows = { rowGap: 0 };
