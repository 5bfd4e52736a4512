import { memo } from 'react';
import Screen from '../../components/layout/Screen';
import NoResults from './NoResults';
import RefreshButton from './RefreshButton';
import RestroomResults from './RestroomResults';
import RestroomSearch from './RestroomSearch';
import RestroomSheet from './RestroomSheet';
import SearchOrigin from './SearchOrigin';
import useRestrooms from './useRestrooms';

const RestroomsScreen = () => {
  const screen = useRestrooms();
  const { place, results, openedRestroom } = screen;
  const Content = results ? RestroomResults : NoResults;
  return (
    <Screen
      isScrollable
      scrollRef={screen.scrollRef}
      title="Restrooms"
      subtitle={screen.subtitle}
      actions={
        results && (
          <RefreshButton
            isLoading={screen.status === 'loading'}
            onPress={screen.refreshResults}
          />
        )
      }
    >
      <RestroomSearch
        query={screen.query}
        onChangeQuery={screen.setQuery}
        onSelect={screen.selectPlace}
        onSearchMaps={screen.searchMapsNear}
      />
      {!screen.isSearching && (
        <>
          {place && <SearchOrigin place={place} onClear={screen.clearPlace} />}
          <Content screen={screen} />
        </>
      )}
      {openedRestroom && (
        <RestroomSheet
          restroom={openedRestroom}
          results={results}
          onOpenMaps={screen.openMaps}
          onClose={screen.closeSheet}
        />
      )}
    </Screen>
  );
};

export default memo(RestroomsScreen);
