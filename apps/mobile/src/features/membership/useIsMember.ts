import { isMemberAt } from '@bookbox/rules';
import { useAccount } from '../../api/records';
import { useClock } from '../../state/clock';

/** The date is checked here too, so that a membership also runs out on a device that is offline. */
export function useIsMember(): boolean {
  const { isMember, memberUntil } = useAccount();
  const { now } = useClock();
  return isMember && isMemberAt(memberUntil, now);
}
