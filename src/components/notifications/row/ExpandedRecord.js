import { memo } from 'react';
import { View } from 'react-native';
import { formatClockTime } from '../../../domain/formatTime';
import { splitSubject } from '../../../domain/inbox/recordText';
import createThemedStyles from '../../../hooks/createThemedStyles';
import useIs24Hour from '../../../hooks/useIs24Hour';
import AppText from '../../typography/AppText';
import RowText from './RowText';

/** The whole text of `record`, with its clock time. */
const ExpandedRecord = ({ record, prefix, words, testID }) => {
  const styles = useStyles();
  const is24Hour = useIs24Hour();
  const { subject, body } = splitSubject(record);
  const textProps = { words, isUnread: !record.isRead };
  return (
    <View accessible testID={testID} style={styles.record}>
      <View style={styles.texts}>
        {subject ? (
          <RowText kind="subject" text={subject} {...textProps} />
        ) : null}
        <RowText kind="body" prefix={prefix} text={body} {...textProps} />
        {record.subText ? (
          <RowText kind="subText" text={record.subText} {...textProps} />
        ) : null}
      </View>
      <AppText variant="small" color="muted" style={styles.time}>
        {formatClockTime(record.postedAt, is24Hour)}
      </AppText>
    </View>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  record: { flexDirection: 'row', gap: spacing.sm, paddingVertical: 2 },
  texts: { flex: 1 },
  time: { paddingTop: 3, fontVariant: ['tabular-nums'] },
}));

export default memo(ExpandedRecord);
