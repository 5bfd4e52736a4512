import { memo } from 'react';
import LoadingState from '../../components/feedback/LoadingState';
import Screen from '../../components/layout/Screen';
import Portal from '../../components/overlays/Portal';
import PlaceSearch from '../../components/places/PlaceSearch';
import CoverageNotice from './CoverageNotice';
import LookupFailure from './LookupFailure';
import RefreshButton from './RefreshButton';
import RestroomResults from './RestroomResults';
import RestroomSheet from './RestroomSheet';
import SearchOrigin from './SearchOrigin';
import useRestrooms from './useRestrooms';

const RestroomsScreen = () => {
  const { results, failure, isLoading, openedRestroom, ...screen } =
    useRestrooms();
  const hasRestrooms = results?.items.length > 0;
  const showsSpinner = isLoading && !hasRestrooms;
  return (
    <Screen
      isScrollable
      title="Restrooms"
      subtitle={screen.subtitle}
      actions={
        <RefreshButton isLoading={isLoading} onPress={screen.refreshResults} />
      }
    >
      <PlaceSearch
        value={screen.query}
        onChangeText={screen.setQuery}
        onSelect={screen.selectPlace}
      />
      {screen.place && (
        <SearchOrigin name={screen.place.name} onClear={screen.clearPlace} />
      )}
      {showsSpinner && <LoadingState label="Finding restrooms…" />}
      {!showsSpinner && failure && (
        <LookupFailure
          failure={failure}
          savedResults={hasRestrooms ? results : null}
          onAllowLocation={screen.allowLocation}
          onRetry={screen.refreshResults}
        />
      )}
      {!showsSpinner && !failure && results && (
        <CoverageNotice results={results} onSearchMaps={screen.searchMaps} />
      )}
      {hasRestrooms && (
        <RestroomResults
          results={results}
          openedId={openedRestroom?.placeId}
          onOpen={screen.openSheet}
          onSearchMaps={screen.searchMaps}
        />
      )}
      {openedRestroom && (
        <Portal>
          <RestroomSheet
            restroom={openedRestroom}
            onOpenMaps={screen.openMaps}
            onClose={screen.closeSheet}
          />
        </Portal>
      )}
    </Screen>
  );
};

export default memo(RestroomsScreen);
