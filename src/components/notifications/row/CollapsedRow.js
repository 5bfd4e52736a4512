import { Fragment, memo, useMemo } from 'react';
import { formatDayAndTime } from '../../../domain/inbox/recordText';
import { createRowPreview } from '../../../domain/inbox/rowPreview';
import createThemedStyles from '../../../hooks/createThemedStyles';
import useIs24Hour from '../../../hooks/useIs24Hour';
import AppText from '../../typography/AppText';
import ExpandButton from './ExpandButton';
import RowHeader from './RowHeader';
import RowPressable from './RowPressable';
import RowText from './RowText';
import useTextMetrics from './useTextMetrics';

// With enlarged text, a wider toggle gets its own line.
const MAX_TOGGLE_WIDTH_RATIO = 0.45;
const EMPTY_LINE = ' ';

const CollapsedRow = ({ row, actions, now, words }) => {
  const styles = useStyles();
  const is24Hour = useIs24Hour();
  const { fontSize, lineWidthEm } = useTextMetrics();
  const { title, texts, toggle } = useMemo(
    () => createRowPreview(row, words, lineWidthEm),
    [lineWidthEm, row, words],
  );
  const isToggleInline =
    texts.length > 0 && toggle?.widthEm <= MAX_TOGGLE_WIDTH_RATIO * lineWidthEm;
  const toggleInset = isToggleInline && {
    marginEnd: toggle.widthEm * fontSize,
  };
  return (
    <>
      <RowPressable row={row} actions={actions}>
        <RowHeader row={row} title={title} now={now} words={words} />
        {texts.map(({ key, isRecordStart, postedAt, ...text }, index) => (
          <Fragment key={key}>
            <RowText
              {...text}
              words={words}
              isUnread={row.isUnread}
              style={[
                index > 0 && isRecordStart && styles.nextRecord,
                index === texts.length - 1 && !postedAt && toggleInset,
              ]}
            />
            {postedAt !== undefined && (
              <AppText variant="caption" color="muted">
                {formatDayAndTime(postedAt, now, is24Hour)}
              </AppText>
            )}
          </Fragment>
        ))}
        {toggle && !isToggleInline && <AppText>{EMPTY_LINE}</AppText>}
      </RowPressable>
      {toggle && (
        <ExpandButton
          label={toggle.label}
          isUnread={row.isUnread}
          onPress={() => actions.expandRow(row)}
        />
      )}
    </>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  nextRecord: { marginTop: spacing.xs },
}));

export default memo(CollapsedRow);
