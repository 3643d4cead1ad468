import { HOUR_MS } from '@bookbox/rules';
import { SETTINGS_ID, type Settings } from '@bookbox/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { saveChanges, useSettings } from '../../api/records';
import { SelectBox } from '../../components/fields/SelectBox';
import { Panel } from '../../components/Panel';
import { timeLabel } from '../../locales/dates';
import { OffsetsField } from './OffsetsField';

// From the morning on, so that the likely hours lead the list.
const HOURS = Array.from({ length: 24 }, (_, step) => (step + 6) % 24).map((hour) => ({
  value: hour,
  label: timeLabel(hour * HOUR_MS, 'UTC'),
}));

function save(fields: Partial<Settings>): void {
  void saveChanges([{ op: 'put', kind: 'settings', id: SETTINGS_ID, fields }]);
}

export function ReminderTiming(): ReactElement {
  const { t } = useTranslation('reminders');
  const { reminderHour, defaultOffsets } = useSettings();
  return (
    <Panel>
      <SelectBox
        label={t('when.hour')}
        hint={t('when.hourHint')}
        choices={HOURS}
        value={reminderHour}
        onChange={(hour) => save({ reminderHour: hour })}
      />
      <OffsetsField
        label={t('when.defaults')}
        hint={t('when.defaultsHint')}
        value={defaultOffsets}
        onChange={(offsets) => save({ defaultOffsets: offsets })}
      />
    </Panel>
  );
}
