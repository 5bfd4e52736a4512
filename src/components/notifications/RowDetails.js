import { memo } from 'react';
import createThemedStyles from '../../hooks/createThemedStyles';
import { findMatchingRecord } from '../../store/selectors/inboxSearch';
import AppText from '../typography/AppText';
import EarlierRecord from './EarlierRecord';

/** Returns the newest `limit` earlier records, and an older one that matches. */
function getEarlierRecords(row, limit, foldedQuery) {
  const { records, earlierCount } = row;
  const newest = records
    .slice(Math.max(0, earlierCount - limit), earlierCount)
    .reverse();
  const match = foldedQuery && findMatchingRecord(row, foldedQuery);
  const isMatchHidden =
    match && match.id !== row.record.id && !newest.includes(match);
  return isMatchHidden ? [...newest, match] : newest;
}

/** What a row shows below its text because it is expanded or matches a search. */
const RowDetails = ({ row, expansion, now, foldedQuery }) => {
  const styles = useStyles();
  const limit = expansion?.earlierLimit ?? 0;
  return (
    <>
      {expansion?.isSourceUnavailable && (
        <AppText
          aria-live="polite"
          variant="caption"
          color="warning"
          style={styles.notice}
        >
          {`${row.record.appLabel} could not be opened. It may have been uninstalled, so the full text is shown here.`}
        </AppText>
      )}
      {getEarlierRecords(row, limit, foldedQuery).map(record => (
        <EarlierRecord
          key={record.id}
          record={record}
          rowTitle={row.record.title}
          now={now}
          foldedQuery={foldedQuery}
          isExpanded={Boolean(expansion)}
        />
      ))}
    </>
  );
};

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  notice: {
    marginTop: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.warningTint,
  },
}));

export default memo(RowDetails);
