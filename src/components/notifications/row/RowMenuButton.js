import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { getRecordTitle } from '../../../domain/inbox/recordText';
import Touchable from '../../controls/Touchable';
import Icon from '../../typography/Icon';
import RowAvatar from './RowAvatar';
import { MIN_ROW_HEIGHT, TEXT_INSET } from './rowMetrics';

/** A row's avatar, which opens its menu. */
const RowMenuButton = ({ row, showsSender, onPress }) => (
  <Touchable
    component={Pressable}
    accessibilityLabel={`Menu for ${getRecordTitle(row.record)}`}
    testID="row-menu-button"
    onPress={() => onPress(row)}
    style={styles.button}
  >
    <Icon icon={EllipsisVertical} size={14} />
    <RowAvatar row={row} showsSender={showsSender} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: 0,
    start: 0,
    flexDirection: 'row',
    alignItems: 'center',
    width: TEXT_INSET,
    height: MIN_ROW_HEIGHT,
    paddingStart: 2,
  },
});

export default memo(RowMenuButton);
