import { type Badges, EDGE_KINDS, SIGNED_KINDS } from '@bookbox/schemas';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceBox } from '../../../components/fields/ChoiceBox';

// A kind is optional, so tapping the chosen one clears it.
interface Props<Field extends 'signedKind' | 'edgeKind'> {
  value: Badges[Field];
  onChange(fields: Pick<Badges, Field>): void;
}

export const SignedKindChoice = memo(function SignedKindChoice({
  value,
  onChange,
}: Props<'signedKind'>): ReactElement {
  const { t } = useTranslation('library');
  return (
    <ChoiceBox
      label={t('badges.signedKind')}
      choices={SIGNED_KINDS.map((kind) => ({
        value: kind,
        label: t(`badges.signedKinds.${kind}`),
      }))}
      value={value}
      onChange={(kind) => onChange({ signedKind: kind === value ? null : kind })}
    />
  );
});

export const EdgeKindChoice = memo(function EdgeKindChoice({
  value,
  onChange,
}: Props<'edgeKind'>): ReactElement {
  const { t } = useTranslation('library');
  return (
    <ChoiceBox
      label={t('badges.edgeKind')}
      choices={EDGE_KINDS.map((kind) => ({ value: kind, label: t(`badges.edgeKinds.${kind}`) }))}
      value={value}
      onChange={(kind) => onChange({ edgeKind: kind === value ? null : kind })}
    />
  );
});
