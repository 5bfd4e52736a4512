import { ruleChanged } from '../store/rulesSlice';
import { backfillNotifications } from './capture/backfillNotifications';
import { commitState } from './commitState';

export const setRuleMode =
  ({ packageName, appLabel }, mode) =>
  async (dispatch, getState, { clock }) => {
    const updatedAt = clock.getTime();
    dispatch(ruleChanged({ packageName, appLabel, mode, updatedAt }));
    if (mode === 'collect') {
      await dispatch(backfillNotifications());
    }
    await dispatch(commitState());
  };
