import type { Subscription } from '@lintel/domain';
import { formatCount } from '../text';
import { formatDate } from '../time';

export function describePlan({
  tier,
  trialEndsAt,
  renewsAt,
  cancelled,
  daysLeft,
}: Subscription): { name: string; term: string } {
  if (tier === 'trial') {
    return {
      name: 'Free trial',
      term: `${formatCount(daysLeft ?? 0, 'day')} left, until ${formatDate(trialEndsAt)}`,
    };
  }
  if (tier === 'paid' && renewsAt) {
    return {
      name: 'Paid plan',
      term: `${cancelled ? 'Cancelled, ends' : 'Renews'} on ${formatDate(renewsAt)}`,
    };
  }
  return { name: 'No plan', term: 'Live view and motion alerts still work' };
}
