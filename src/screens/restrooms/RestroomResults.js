import { memo } from 'react';
import Button from '../../components/controls/Button';
import RowGroup from '../../components/layout/RowGroup';
import RestroomMap from './RestroomMap';
import RestroomRow from './RestroomRow';
import ResultsBanner from './ResultsBanner';
import { getMapsSearchAction } from './statusContent';

const RestroomResults = ({ viewModel }) => {
  const { results, openedRestroom, openSheet } = viewModel;
  return (
    <>
      <ResultsBanner viewModel={viewModel} />
      <RestroomMap
        results={results}
        openedId={openedRestroom?.placeId}
        onOpen={openSheet}
      />
      <RowGroup>
        {results.items.map(restroom => (
          <RestroomRow
            key={restroom.placeId}
            restroom={restroom}
            isStale={results.isStale}
            onOpen={openSheet}
          />
        ))}
      </RowGroup>
      <Button variant="secondary" {...getMapsSearchAction(viewModel)} />
    </>
  );
};

export default memo(RestroomResults);
