import { hasDeadline } from '@bookbox/rules';
import type { SkipPolicy } from '@bookbox/schemas';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Action } from '../../components/Action';
import {
  DeadlineQuestion,
  LimitQuestion,
  MethodQuestion,
  RarerQuestions,
  ZoneQuestion,
} from './questions';

interface Props {
  /** The catalog's policy, when the form overrides one. Only what it leaves open is asked at first. */
  catalog?: SkipPolicy;
  /** What the button that shows every question says. */
  expandLabel?: string;
  expanded?: boolean;
  /** Shown under the questions that move the deadline. */
  afterDeadline?: ReactNode;
}

/** A policy in plain questions, for the `policy` field of the form around them. See `policyForm`. */
export function PolicyFields({
  catalog = {},
  expandLabel,
  expanded = false,
  afterDeadline,
}: Props): ReactElement {
  const { t } = useTranslation('policy');
  const [all, setAll] = useState(expanded);
  const knows = {
    method: catalog.method !== undefined,
    year: catalog.maxSkipsPerYear !== undefined,
    row: catalog.maxSkipsInRow !== undefined,
  };
  const lacksAddress = catalog.method === 'email' && !catalog.target;
  return (
    <>
      {(all || !knows.method || lacksAddress) && <MethodQuestion known={knows.method} />}
      {(all || !hasDeadline(catalog)) && <DeadlineQuestion />}
      {(all || !catalog.timeZone) && <ZoneQuestion />}
      {afterDeadline}
      {(all || !knows.year) && <LimitQuestion name="yearLimit" known={knows.year} />}
      {(all || !knows.row) && <LimitQuestion name="rowLimit" known={knows.row} />}
      {all ? (
        <RarerQuestions />
      ) : (
        <Action
          icon={ChevronDown}
          label={expandLabel ?? t('field.more')}
          onPress={() => setAll(true)}
        />
      )}
    </>
  );
}
