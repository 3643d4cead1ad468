import { changedFields, type ScanDetails, scanDetailsSchema } from '@bookbox/rules';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Action } from '../../components/Action';
import { TextBox } from '../../components/fields/TextBox';
import { Part } from '../../components/Part';
import { Sheet } from '../../components/Sheet';
import { BadgeEditor } from '../library/badges/BadgeEditor';
import { BoxPicker } from '../library/BoxPicker';
import { ShelfPicker } from '../library/ShelfPicker';

interface Props extends PropsWithChildren {
  title: string;
  details: ScanDetails;
  /** Also asks for the title and author, which belong to one book. */
  named?: boolean;
  /** Gets only what changed, and resolves to whether it was kept. */
  onApply(changed: Partial<ScanDetails>): Promise<boolean>;
  /** A second way out, which also keeps the edits. */
  extra?: { label: string; onPress(): void };
  onClose(): void;
}

/** Closing it in any way keeps the edits: nothing reaches the library until the batch is saved. */
export function DetailsSheet({
  title,
  details,
  named,
  extra,
  onApply,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation(['scan', 'library']);
  const [edits, setEdits] = useState<Partial<ScanDetails>>({});
  const [isChecked, setChecked] = useState(false);
  const edit = (fields: Partial<ScanDetails>): void =>
    setEdits((before) => ({ ...before, ...fields }));
  const values = { ...details, ...edits };
  const { data, error } = scanDetailsSchema.safeParse(values);
  const errorOf = (name: keyof ScanDetails): string | undefined =>
    error?.issues.find(({ path }) => isChecked && path[0] === name)?.message;

  async function close(then?: () => void): Promise<void> {
    setChecked(true);
    if (!data || !(await onApply(changedFields(data, details)))) return;
    onClose();
    then?.();
  }

  return (
    <Sheet
      title={title}
      onClose={() => void close()}
      footer={<Action kind="main" label={t('batch.done')} onPress={() => void close()} />}
    >
      {children}
      {named &&
        (['title', 'author'] as const).map((name) => (
          <TextBox
            key={name}
            label={t(`library:form.${name}`)}
            value={values[name]}
            error={errorOf(name)}
            autoCapitalize="words"
            onChangeText={(text) => edit({ [name]: text })}
          />
        ))}
      <Part title={t('library:badges.title')}>
        <BadgeEditor
          value={values}
          error={errorOf('numbered')}
          onChange={(_, changed) => edit(changed)}
        />
      </Part>
      <BoxPicker value={values.box} error={errorOf('box')} onChange={(box) => edit({ box })} />
      <Part title={t('library:shelves.title')}>
        <ShelfPicker value={values.shelfIds} onChange={(shelfIds) => edit({ shelfIds })} />
      </Part>
      {extra && <Action label={extra.label} onPress={() => void close(extra.onPress)} />}
    </Sheet>
  );
}
