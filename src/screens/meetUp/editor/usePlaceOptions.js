import { listPlaceOptions } from '../../../domain/meetUp/listPlaceOptions';
import usePlaceSearch from '../../../hooks/usePlaceSearch';

/** Returns the choices for the search text. `submitSearch` selects the first. */
export default function usePlaceOptions({ draft, picker }) {
  const search = usePlaceSearch(draft.placeQuery);
  const options = listPlaceOptions(search, picker.origin);
  return {
    ...search,
    options,
    submitSearch() {
      if (options.length > 0 && !search.isPending) {
        picker.selectResult(options[0]);
      }
    },
  };
}
