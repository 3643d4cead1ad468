import { BADGE_KINDS, type BadgeKind, badgesOf, hasBadge, switchBadge } from '@bookbox/rules';
import { type Badges, numberingSchema } from '@bookbox/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { TextBox } from '../../../components/fields/TextBox';
import { Column, Inline } from '../../../components/Flex';
import { useAfterPaint } from '../../../state/afterPaint';
import { EdgeKindChoice, SignedKindChoice } from './BadgeKinds';
import { BadgeSwitch } from './BadgeSwitch';

interface Props {
  value: Badges;
  /** Gets all the badges, then only the fields that changed. */
  onChange(badges: Badges, changed: Partial<Badges>): void;
  /** Called on leaving the number field. */
  onNumberDone?(): void;
  error?: string;
}

/** One tap sets a badge; its kind or number is then offered, and never required. */
export function BadgeEditor({ value, onChange, onNumberDone, error }: Props): ReactElement {
  const { t } = useTranslation('library');
  // "42/5" is only on its way to "42/500", so the number is judged once typing stops.
  const [isTyping, setTyping] = useState(false);
  const problem = isTyping
    ? undefined
    : numberingSchema.safeParse(value.numbered ?? '').error?.issues[0]?.message;
  // A tile is painted before the kinds that it brings.
  const offersSigned = useAfterPaint(value.signed);
  const offersEdges = useAfterPaint(value.sprayedEdges);
  const change = useLatestCallback((fields: Partial<Badges>): void =>
    onChange({ ...badgesOf(value), ...fields }, fields),
  );
  const flip = useLatestCallback((kind: BadgeKind) =>
    change(switchBadge(kind, !hasBadge(value, kind))),
  );
  return (
    <Column>
      <Inline wrap role="group" aria-label={t('badges.title')}>
        {BADGE_KINDS.map((kind) => (
          <BadgeSwitch key={kind} kind={kind} on={hasBadge(value, kind)} onPress={flip} />
        ))}
      </Inline>
      {value.signed && offersSigned && (
        <SignedKindChoice value={value.signedKind} onChange={change} />
      )}
      {value.numbered !== null && (
        <TextBox
          label={t('badges.number')}
          hint={t('badges.numberHint')}
          error={error ?? problem}
          value={value.numbered}
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="done"
          onChangeText={(numbered) => change({ numbered })}
          onFocus={() => setTyping(true)}
          onBlur={() => {
            setTyping(false);
            onNumberDone?.();
          }}
        />
      )}
      {value.sprayedEdges && offersEdges && (
        <EdgeKindChoice value={value.edgeKind} onChange={change} />
      )}
    </Column>
  );
}
