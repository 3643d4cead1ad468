import type { ImportPreview } from '@bookbox/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '../../components/Fact';
import { FilterChip } from '../../components/FilterChip';
import { Column, Inline } from '../../components/Flex';
import { Panel } from '../../components/Panel';
import { Part } from '../../components/Part';
import { Txt } from '../../components/Txt';

interface Props {
  preview: ImportPreview;
  skipped: number;
  leaveOut: readonly string[];
  onLeaveOut(statuses: string[]): void;
}

const SAMPLE_BOOKS = 3;
/** More than this means that the wrong column was chosen. */
const MOST_STATUSES = 20;

export function PreviewPanel({ preview, skipped, leaveOut, onLeaveOut }: Props): ReactElement {
  const { t } = useTranslation('importing');
  const { fresh, repeated, leftOut, statuses } = preview;
  const counts = { fresh: fresh.length, repeated, skipped, leftOut };
  const toggle = (status: string): void =>
    onLeaveOut(
      leaveOut.includes(status)
        ? leaveOut.filter((other) => other !== status)
        : [...leaveOut, status],
    );
  return (
    <>
      <Panel>
        <Inline wrap top gap="md">
          {(['fresh', 'repeated', 'skipped', 'leftOut'] as const).map((name) => (
            <Fact
              key={name}
              label={t(`preview.${name}`)}
              value={String(counts[name])}
              testID={`import-${name}`}
            />
          ))}
        </Inline>
        {fresh.length > 0 && (
          <Column gap="xs">
            {fresh.slice(0, SAMPLE_BOOKS).map(({ title, author }, at) => (
              <Txt key={at} type="small" ink="faint" numberOfLines={1}>
                {[title, author].filter(Boolean).join(' · ')}
              </Txt>
            ))}
            {fresh.length > SAMPLE_BOOKS && (
              <Txt type="small" ink="faint">
                {t('preview.more', { count: fresh.length - SAMPLE_BOOKS })}
              </Txt>
            )}
          </Column>
        )}
      </Panel>
      {statuses.some(({ status }) => status) && (
        <Part title={t('preview.statuses')}>
          <Inline wrap style={closeRows}>
            {statuses.slice(0, MOST_STATUSES).map(({ status, count }) => (
              <FilterChip
                key={status}
                label={status || t('preview.noStatus')}
                count={count}
                on={!leaveOut.includes(status)}
                onPress={() => toggle(status)}
              />
            ))}
          </Inline>
          {fresh.some(({ owned }) => !owned) && (
            <Txt type="small" ink="faint">
              {t('preview.notOwned')}
            </Txt>
          )}
        </Part>
      )}
    </>
  );
}

const closeRows = { rowGap: 0 };
