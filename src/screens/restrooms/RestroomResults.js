import { memo } from 'react';
import Button from '../../components/controls/Button';
import RowGroup from '../../components/layout/RowGroup';
import RestroomMap from './RestroomMap';
import RestroomRow from './RestroomRow';
import ResultsBanner from './ResultsBanner';
import { getMapsSearchAction } from './statusContent';

const RestroomResults = ({ screen }) => {
  const { results, openedRestroom, openSheet } = screen;
  return (
    <>
      <ResultsBanner screen={screen} />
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
      <Button variant="secondary" {...getMapsSearchAction(screen)} />
    </>
  );
};

export default memo(RestroomResults);
