import { isGroupSummary } from '../../domain/capture/classifyPost';
import { selectCaptureCache } from './captureCache';
import { captureNotification } from './captureNotification';
import {
  captureEarlierSummary,
  handleSummaryPost,
  registerChild,
} from './groupSummaries';

/** Handles the listener's `posted` event. */
export const handlePost = payload => (dispatch, getState) => {
  const { postedKeySets } = selectCaptureCache(getState());
  postedKeySets.forEach(postedKeys => postedKeys.add(payload.key));

  const summaryCapture = dispatch(captureEarlierSummary(payload));
  if (isGroupSummary(payload)) {
    return Promise.all([summaryCapture, dispatch(handleSummaryPost(payload))]);
  }
  registerChild(getState(), payload);
  const capture = dispatch(captureNotification(payload, false));
  return Promise.all([summaryCapture, capture]);
};
