import {
  applyBulkEdit,
  BADGE_KINDS,
  type BulkEdit,
  bulkEditChanges,
  hasBadge,
  sharedShelves,
  shareOf,
} from '@bookbox/rules';
import type { Copy } from '@bookbox/schemas';
import Minus from 'lucide-react-native/icons/minus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveChanges } from '../../../api/records';
import { Action } from '../../../components/Action';
import { FilterChip } from '../../../components/FilterChip';
import { Inline } from '../../../components/Flex';
import { Part } from '../../../components/Part';
import { Sheet } from '../../../components/Sheet';
import { useBusy } from '../../../components/useBusy';
import { showToast } from '../../../state/toasts';
import { EdgeKindChoice, SignedKindChoice } from '../badges/BadgeKinds';
import { BadgeSwitch } from '../badges/BadgeSwitch';
import { ShelfPicker } from '../ShelfPicker';

/** Badges and shelves for many copies. Nothing is saved until Save, and Undo takes it all back. */
export function BulkSheet({
  copies,
  onClose,
}: {
  copies: readonly Copy[];
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const [edit, setEdit] = useState<BulkEdit>({});
  const choose = <Name extends keyof BulkEdit>(name: Name, values: BulkEdit[Name]): void =>
    setEdit((now) => ({ ...now, [name]: { ...now[name], ...values } }));

  const edited = copies.map((copy) => applyBulkEdit(copy, edit));
  const shelves = sharedShelves(edited);
  const common = <Name extends keyof Copy>(name: Name): Copy[Name] | null => {
    const first = edited[0]?.[name] ?? null;
    return edited.every((copy) => copy[name] === first) ? first : null;
  };

  const save = useBusy(async () => {
    const { changes, undo } = bulkEditChanges(copies, edit);
    if (changes.length > 0 && (await saveChanges(changes))) {
      showToast({
        text: t('select.changed', { count: changes.length }),
        undo: () => saveChanges(undo),
      });
    }
    onClose();
  });

  return (
    <Sheet
      long
      title={t('select.sheet', { count: copies.length })}
      onClose={onClose}
      footer={<Action kind="main" label={t('common:save')} {...save} />}
    >
      <Inline wrap>
        {BADGE_KINDS.map((kind) => {
          const { on, count } = shareOf(edited, (copy) => hasBadge(copy, kind));
          const detail =
            on === 'mixed' ? t('select.some', { count, total: copies.length }) : undefined;
          return (
            <BadgeSwitch
              key={kind}
              kind={kind}
              on={on}
              detail={detail}
              onPress={() => choose('badges', { [kind]: on !== true })}
            />
          );
        })}
      </Inline>
      {common('signed') && (
        <SignedKindChoice
          value={common('signedKind')}
          onChange={(kind) => choose('fields', kind)}
        />
      )}
      {common('sprayedEdges') && (
        <EdgeKindChoice value={common('edgeKind')} onChange={(kind) => choose('fields', kind)} />
      )}
      <Part title={t('shelves.title')}>
        <ShelfPicker
          value={shelves.all}
          partly={shelves.some}
          onChange={(ids, id) => choose('shelves', { [id]: ids.includes(id) })}
        />
      </Part>
      <Part title={t('select.status')}>
        <Inline wrap>
          {(['read', 'owned'] as const).map((name) => (
            <FilterChip
              key={name}
              label={t(name)}
              on={common(name) === true}
              icon={common(name) === null ? Minus : undefined}
              onPress={() => choose('fields', { [name]: common(name) !== true })}
            />
          ))}
        </Inline>
      </Part>
    </Sheet>
  );
}
