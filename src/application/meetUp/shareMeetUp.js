import {
  formatLocationText,
  formatPlanText,
} from '../../domain/meetUp/formatMeetUp';
import { snackbarShown } from '../../store/snackbarSlice';
import { logFailure } from '../logFailure';

const shareText =
  (title, message) =>
  async (dispatch, getState, { share }) => {
    try {
      await share.shareText({ title, message });
    } catch (error) {
      logFailure('shareText', error);
      dispatch(snackbarShown({ message: 'Couldn’t open the share sheet' }));
    }
  };

export const sharePlan = meetUp =>
  shareText(meetUp.title, formatPlanText(meetUp));

export const shareLocation = point =>
  shareText('My location', formatLocationText(point));

export const copyPlan =
  meetUp =>
  (dispatch, getState, { clipboard }) => {
    clipboard.copyText(formatPlanText(meetUp));
    dispatch(snackbarShown({ message: 'Plan copied' }));
  };
