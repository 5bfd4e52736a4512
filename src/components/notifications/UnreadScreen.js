import CheckCheck from 'lucide-react-native/icons/check-check';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../controls/Button';
import Screen from '../layout/Screen';

/** A `Screen` whose header has "Mark all read". */
const UnreadScreen = ({
  hasUnreadRows,
  onMarkAllRead,
  markAllReadTestID,
  ...screenProps
}) => (
  <Screen
    actions={
      <Button
        variant="link"
        icon={CheckCheck}
        label="Mark all read"
        disabled={!hasUnreadRows}
        testID={markAllReadTestID}
        onPress={onMarkAllRead}
        style={styles.button}
      />
    }
    {...screenProps}
  />
);

// Enlarged text wraps the label instead of squeezing the title.
const styles = StyleSheet.create({ button: { maxWidth: '55%' } });

export default memo(UnreadScreen);
