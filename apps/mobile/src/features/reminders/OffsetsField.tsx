import { REMINDER_OFFSETS, type ReminderOffset } from '@bookbox/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MultiChoiceBox, type MultiChoiceBoxProps } from '../../components/fields/ChoiceBox';

/** How many days before a deadline to be reminded. */
export function OffsetsField(
  props: Omit<MultiChoiceBoxProps<ReminderOffset>, 'choices'>,
): ReactElement {
  const { t } = useTranslation('reminders');
  const choices = REMINDER_OFFSETS.map((count) => ({
    value: count,
    label: t('when.offset', { count }),
  }));
  return <MultiChoiceBox {...props} choices={choices} />;
}
