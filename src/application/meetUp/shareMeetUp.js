import {
  formatLocationText,
  formatMeetUpText,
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

export const shareMeetUp =
  meetUp =>
  (dispatch, getState, { clock }) =>
    dispatch(
      shareText(meetUp.title, formatMeetUpText(meetUp, clock.is24Hour())),
    );

export const shareLocation = point =>
  shareText('My location', formatLocationText(point));

export const copyMeetUp =
  meetUp =>
  (dispatch, getState, { clipboard, clock }) => {
    clipboard.copyText(formatMeetUpText(meetUp, clock.is24Hour()));
    dispatch(snackbarShown({ message: 'Plan copied' }));
  };
