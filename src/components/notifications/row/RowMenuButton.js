import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { Pressable } from 'react-native-gesture-handler';
import { getRecordTitle } from '../../../domain/inbox/recordText';
import createThemedStyles from '../../../hooks/createThemedStyles';
import Touchable from '../../controls/Touchable';
import Icon from '../../typography/Icon';
import RowAvatar from './RowAvatar';
import { ROW_PADDING } from './rowMetrics';

/** A row's avatar and the ellipsis below it, which open its menu. */
const RowMenuButton = ({ row, showsSender, onPress }) => (
  <Touchable
    component={Pressable}
    accessibilityLabel={`Menu for ${getRecordTitle(row.record)}`}
    testID="row-menu-button"
    onPress={() => onPress(row)}
    style={useStyles().button}
  >
    <RowAvatar row={row} showsSender={showsSender} />
    <Icon icon={Ellipsis} size={16} />
  </Touchable>
);

const useStyles = createThemedStyles(({ spacing }) => ({
  button: {
    position: 'absolute',
    top: 0,
    start: 0,
    alignItems: 'center',
    paddingTop: ROW_PADDING,
    paddingStart: spacing.lg,
    paddingEnd: spacing.md,
  },
}));

export default memo(RowMenuButton);
