import { formatNumber } from './formatCount';
import { ACTIONS } from './reports';

/** Returns "12 collected, 3 allowed", without the actions whose count is 0. */
export const formatActionCounts = countsByAction =>
  ACTIONS.filter(action => countsByAction[action] > 0)
    .map(action => `${formatNumber(countsByAction[action])} ${action}`)
    .join(', ');
