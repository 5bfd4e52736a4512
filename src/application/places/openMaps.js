import {
  buildPlaceUrl,
  buildRestroomSearchUrl,
} from '../../domain/places/mapLinks';
import { snackbarShown } from '../../store/snackbarSlice';
import { logFailure } from '../logFailure';

const openMapsUrl =
  (buildUrl, place) =>
  async (dispatch, getState, { appInfo, linking }) => {
    try {
      await linking.openUrl(buildUrl(appInfo.platform, place));
    } catch (error) {
      logFailure('openUrl', error);
      dispatch(snackbarShown({ message: 'Couldn’t open a maps app' }));
    }
  };

export const openInMaps = place => openMapsUrl(buildPlaceUrl, place);

export const searchMapsForRestrooms = place =>
  openMapsUrl(buildRestroomSearchUrl, place);
