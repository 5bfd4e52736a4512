import { isSameDay } from 'date-fns/isSameDay';
import { Fragment, memo } from 'react';
import { formatDay, getRecordPrefix } from '../../../domain/inbox/recordText';
import ExpandedRecord from './ExpandedRecord';
import RecordDivider from './RecordDivider';

// Among other records, one that has no text would be an empty line.
const getPrefix = (record, row) =>
  record.text === '' && row.records.length > 1
    ? record.title
    : getRecordPrefix(record, row);

/**
 * Lists the records of an expanded row, with a divider where the date changes
 * and one between the earlier and the new records.
 */
const ExpandedRecords = ({ row, earlierRecords, newRecords, now, words }) =>
  earlierRecords.concat(newRecords).map((record, index, records) => {
    const isFirstNew = index > 0 && index === earlierRecords.length;
    const previousTime = records[index - 1]?.postedAt ?? now;
    const labels = [
      isFirstNew && 'New',
      !isSameDay(previousTime, record.postedAt) &&
        formatDay(record.postedAt, now),
    ].filter(Boolean);
    return (
      <Fragment key={record.id}>
        {labels.length > 0 && (
          <RecordDivider
            label={labels.join(' · ')}
            isHighlighted={isFirstNew}
          />
        )}
        <ExpandedRecord
          record={record}
          prefix={getPrefix(record, row)}
          words={words}
          testID={
            index < earlierRecords.length ? 'earlier-record' : 'new-record'
          }
        />
      </Fragment>
    );
  });

export default memo(ExpandedRecords);
