/** The questions that make up a policy, each bound to the `policy` field of the form around it. */
import { SKIP_METHODS, YEAR_BASES, zoneNames } from '@bookbox/schemas';
import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormChoice,
  FormDate,
  FormSelect,
  FormText,
  FormTick,
} from '../../components/fields/formFields';
import { zoneLabel } from '../../locales/dates';
import type { PolicyValues } from './policyForm';

const LIKELY_ZONES = [
  'Europe/London',
  'America/New_York',
  'America/Chicago',
  'America/Los_Angeles',
  'Europe/Berlin',
  'Australia/Sydney',
];

function useAnswer<Name extends keyof PolicyValues>(name: Name): PolicyValues[Name] {
  return useWatch<{ policy: PolicyValues }, 'policy', unknown, PolicyValues[Name]>({
    name: 'policy',
    compute: (policy) => policy[name],
  });
}

/** "Not sure" is left out where it would only fall back to the catalog's answer. */
interface Known {
  known: boolean;
}

export function MethodQuestion({ known }: Known): ReactElement {
  const { t } = useTranslation('policy');
  const method = useAnswer('method');
  const choices = SKIP_METHODS.map((value) => ({
    value: value as string,
    label: t(`field.methods.${value}`),
  }));
  const unsure = known ? [] : [{ value: 'unknown', label: t('field.unknown') }];
  const byMail = method === 'email';
  return (
    <>
      <FormChoice
        name="policy.method"
        label={t('field.method')}
        choices={[...choices, ...unsure]}
      />
      {method !== 'none' && method !== 'unknown' && (
        <FormText
          name="policy.target"
          label={t(byMail ? 'field.address' : 'field.link')}
          hint={byMail ? undefined : t('field.linkHint')}
          inputMode={byMail ? 'email' : 'url'}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </>
  );
}

export function DeadlineQuestion(): ReactElement {
  const { t } = useTranslation('policy');
  const kind = useAnswer('deadlineKind');
  const kinds = (['daysBeforeCharge', 'deadlineDay'] as const).map((value) => ({
    value,
    label: t(`field.deadlineKinds.${value}`),
  }));
  return (
    <>
      <FormChoice name="policy.deadlineKind" label={t('field.deadline')} choices={kinds} />
      {kind && (
        <FormText
          key={kind}
          name={`policy.${kind}`}
          label={t(`field.${kind}`)}
          hint={t(`field.${kind}Hint`)}
          inputMode="numeric"
        />
      )}
    </>
  );
}

export function ZoneQuestion(): ReactElement {
  const { t } = useTranslation('policy');
  const choices = useMemo(
    () => [
      { value: null as string | null, label: t('field.ownZone') },
      ...[...new Set([...LIKELY_ZONES, ...zoneNames()])].map((value) => ({
        value,
        label: zoneLabel(value),
      })),
    ],
    [t],
  );
  return <FormSelect name="policy.timeZone" label={t('field.zone')} choices={choices} />;
}

export function LimitQuestion({
  name,
  known,
}: Known & { name: 'yearLimit' | 'rowLimit' }): ReactElement {
  const { t } = useTranslation('policy');
  const limited = useAnswer(name) === 'limited';
  const count = name === 'yearLimit' ? 'maxSkipsPerYear' : 'maxSkipsInRow';
  const choices = (['limited', 'unlimited', 'unknown'] as const)
    .filter((value) => !known || value !== 'unknown')
    .map((value) => ({ value, label: t(`field.${value}`) }));
  const bases = YEAR_BASES.map((value) => ({ value, label: t(`field.yearBases.${value}`) }));
  return (
    <>
      <FormChoice name={`policy.${name}`} label={t(`field.${name}`)} choices={choices} />
      {limited && (
        <FormText name={`policy.${count}`} label={t(`field.${count}`)} inputMode="numeric" />
      )}
      {limited && name === 'yearLimit' && (
        <FormChoice name="policy.yearBasis" label={t('field.yearBasis')} choices={bases} />
      )}
    </>
  );
}

export function RarerQuestions(): ReactElement {
  const { t } = useTranslation('policy');
  const risky = useAnswer('cancelAfterSkips').trim() !== '';
  const counts = (['either', 'per_year', 'in_a_row'] as const).map((value) => ({
    value,
    label: t(`field.cancelCountsChoices.${value}`),
  }));
  return (
    <>
      <FormText
        name="policy.cancelAfterSkips"
        label={t('field.cancelAfterSkips')}
        hint={t('field.cancelAfterSkipsHint')}
        inputMode="numeric"
      />
      {risky && (
        <FormChoice name="policy.cancelCounts" label={t('field.cancelCounts')} choices={counts} />
      )}
      <FormText
        name="policy.windowOpenDay"
        label={t('field.windowOpenDay')}
        hint={t('field.windowOpenDayHint')}
        inputMode="numeric"
      />
      <FormDate name="policy.noSkipUntil" label={t('field.noSkipUntil')} optional />
      <FormTick name="policy.firstBoxUnskippable" label={t('field.firstBox')} />
      <FormTick name="policy.losesEarlyAccessOnSkip" label={t('field.earlyAccess')} />
      <FormTick name="policy.nextMonthsBox" label={t('field.nextMonth')} />
    </>
  );
}
