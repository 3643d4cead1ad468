import { revealsFor } from '@bookbox/rules';
import { memo, type ReactElement } from 'react';
import { useRecords } from '../../api/records';
import { Column } from '../../components/Flex';
import { Panel } from '../../components/Panel';
import { RevealEntry } from './RevealEntry';

interface Props {
  /** Null for a private box, which has no reveals. */
  boxId: string | null;
  /** The box's month, after any `boxMonthOffset`. */
  month: string;
  /** For use inside another card: titles only, and no card of its own. */
  compact?: boolean;
}

/** What is known of one month's box, or nothing at all. */
export const CycleReveals = memo(function CycleReveals({
  boxId,
  month,
  compact,
}: Props): ReactElement | null {
  const all = useRecords('reveals');
  const reveals = boxId ? revealsFor(all, boxId, month) : [];
  if (reveals.length === 0) return null;
  const Frame = compact ? Column : Panel;
  return (
    <Frame>
      {reveals.map((reveal) => (
        <RevealEntry key={reveal.id} reveal={reveal} compact={compact} />
      ))}
    </Frame>
  );
});
