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
  const viewModel = useRestrooms();
  const { place, results, openedRestroom } = viewModel;
  const Content = results ? RestroomResults : NoResults;
  return (
    <Screen
      isScrollable
      scrollRef={viewModel.scrollRef}
      title="Restrooms"
      subtitle={viewModel.subtitle}
      actions={
        results && (
          <RefreshButton
            isLoading={viewModel.status === 'loading'}
            onPress={viewModel.refreshResults}
          />
        )
      }
    >
      <RestroomSearch viewModel={viewModel} />
      {!viewModel.isSearching && (
        <>
          {place && (
            <SearchOrigin place={place} onClear={viewModel.clearPlace} />
          )}
          <Content viewModel={viewModel} />
        </>
      )}
      {openedRestroom && (
        <RestroomSheet
          restroom={openedRestroom}
          distanceOrigin={viewModel.distanceOrigin}
          onOpenMaps={viewModel.openMaps}
          onClose={viewModel.closeSheet}
        />
      )}
    </Screen>
  );
};

export default memo(RestroomsScreen);
