import { buildPlaceUrl, buildSearchUrl } from '../../domain/places/mapLinks';
import { snackbarShown } from '../../store/snackbarSlice';
import { logFailure } from '../logFailure';

const openMapsUrl =
  (buildUrl, point, text) =>
  async (dispatch, getState, { appInfo, linking }) => {
    try {
      await linking.openUrl(buildUrl(appInfo.platform, point, text));
    } catch (error) {
      logFailure('openUrl', error);
      dispatch(snackbarShown({ message: 'Couldn’t open a maps app' }));
    }
  };

export const openInMaps = (point, label) =>
  openMapsUrl(buildPlaceUrl, point, label);

export const searchMapsForRestrooms = point =>
  openMapsUrl(buildSearchUrl, point, 'public restroom');
