import type { Book } from '@bookbox/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordMap } from '../../../api/records';
import { Action } from '../../../components/Action';
import { Inline } from '../../../components/Flex';
import { Txt } from '../../../components/Txt';
import { BulkSheet } from './BulkSheet';
import type { Selection } from './useSelection';

/** A selection outlives searches, so that copies can be gathered from several. */
export function SelectionBar({
  selection,
  shown,
}: {
  selection: Selection;
  shown: readonly Book[];
}): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const [isEditing, setEditing] = useState(false);
  const records = useRecordMap('copies');
  const ids = [...(selection.ids ?? [])];
  const copies = ids.flatMap((id) => records.get(id) ?? []);
  const hasAll = shown.every(({ copy }) => selection.ids?.has(copy.id));
  const switchAll = (): void =>
    selection.set(new Set(hasAll ? [] : [...ids, ...shown.map(({ copy }) => copy.id)]));
  return (
    <>
      <Inline spread>
        <Txt type="strong" aria-live="polite">
          {t('select.count', { count: copies.length })}
        </Txt>
        <Action kind="quiet" label={t(hasAll ? 'select.none' : 'select.all')} onPress={switchAll} />
      </Inline>
      <Inline wrap>
        <Action label={t('common:done')} onPress={() => selection.set(undefined)} />
        <Action
          grow
          kind="main"
          label={t('select.edit')}
          disabled={copies.length === 0}
          onPress={() => setEditing(true)}
        />
      </Inline>
      {isEditing && <BulkSheet copies={copies} onClose={() => setEditing(false)} />}
    </>
  );
}
