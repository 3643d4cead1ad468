import { space } from '@bookbox/design';
import { foldText } from '@bookbox/rules';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PlainView } from '../../platform/plainViews';
import { Glyph } from '../Glyph';
import { EntryRow } from '../EntryRow';
import { Sheet } from '../Sheet';
import { Touch } from '../Touch';
import { Txt } from '../Txt';
import type { ChoiceBoxProps } from './ChoiceBox';
import { Labelled, useFieldStyles } from './Labelled';
import { SearchBox } from './SearchBox';

const SEARCH_FROM = 13;
const MOST_LISTED = 24;

/** The list behind a `SelectBox`. A long one shows its first choices and is searched for the rest. */
export function SelectSheet<Value>(
  props: ChoiceBoxProps<Value> & { onClose(): void },
): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const wanted = foldText(search);
  const found = wanted
    ? props.choices.filter(({ label }) => foldText(label).includes(wanted))
    : props.choices;
  const isLong = props.choices.length >= SEARCH_FROM;
  const pick = (value: Value): void => {
    props.onClose();
    props.onChange(value);
  };
  return (
    <Sheet long={isLong} title={props.label} onClose={props.onClose}>
      {isLong && <SearchBox label={t('search')} value={search} onChange={setSearch} />}
      <PlainView role="radiogroup" aria-label={props.label} style={styles.list}>
        {found.slice(0, MOST_LISTED).map(({ value, label }) => (
          <EntryRow
            key={String(value)}
            role="radio"
            aria-checked={value === props.value}
            title={label}
            trailing={value === props.value ? <Glyph icon={Check} ink="accent" /> : null}
            onPress={() => pick(value)}
          />
        ))}
      </PlainView>
      {found.length === 0 && <Txt ink="faint">{t('noMatches')}</Txt>}
      {found.length > MOST_LISTED && (
        <Txt ink="faint">{t('searchForMore', { count: found.length - MOST_LISTED })}</Txt>
      )}
    </Sheet>
  );
}

/** One of many choices, picked in a sheet. */
export function SelectBox<Value>(props: ChoiceBoxProps<Value>): ReactElement {
  const { t } = useTranslation();
  const field = useFieldStyles();
  const [open, setOpen] = useState(false);
  const chosen = props.choices.find(({ value }) => value === props.value);
  const text = chosen?.label ?? t('choose');
  return (
    <Labelled label={props.label} hint={props.hint} error={props.error}>
      <Touch
        aria-label={`${props.label}, ${text}`}
        onPress={() => setOpen(true)}
        style={[field.box, styles.row, props.error ? field.wrong : null]}
      >
        <Txt ink={chosen ? 'plain' : 'faint'}>{text}</Txt>
        <Glyph icon={ChevronDown} ink="faint" />
      </Touch>
      {open && <SelectSheet {...props} onClose={() => setOpen(false)} />}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    padding: space.md,
  },
  list: { marginHorizontal: -space.lg },
});
