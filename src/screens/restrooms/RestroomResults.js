import { Fragment, memo } from 'react';
import Button from '../../components/controls/Button';
import Card from '../../components/layout/Card';
import Divider from '../../components/layout/Divider';
import createThemedStyles from '../../hooks/createThemedStyles';
import { SEARCH_MAPS_ACTION } from './CoverageNotice';
import RestroomMap from './RestroomMap';
import RestroomRow from './RestroomRow';

const RestroomResults = ({ results, openedId, onOpen, onSearchMaps }) => (
  <>
    <RestroomMap results={results} openedId={openedId} onOpen={onOpen} />
    <Card style={useStyles().list}>
      {results.items.map((restroom, index) => (
        <Fragment key={restroom.placeId}>
          {index > 0 && <Divider />}
          <RestroomRow restroom={restroom} onOpen={onOpen} />
        </Fragment>
      ))}
    </Card>
    {results.isInBundledArea && (
      <Button variant="link" {...SEARCH_MAPS_ACTION} onPress={onSearchMaps} />
    )}
  </>
);

const useStyles = createThemedStyles(({ spacing }) => ({
  list: { gap: 0, paddingVertical: spacing.xs },
}));

export default memo(RestroomResults);
