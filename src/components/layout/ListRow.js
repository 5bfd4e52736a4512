import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { View } from 'react-native';
import createThemedStyles from '../../hooks/createThemedStyles';
import Touchable from '../controls/Touchable';
import AppText from '../typography/AppText';
import Icon from '../typography/Icon';
import Subtitle from '../typography/Subtitle';

/**
 * Starts with the lucide `icon` or the element `leading`, and ends with the text
 * `value` and the element `trailing`. With `onPress` the row is a button.
 */
const ListRow = ({
  icon,
  leading,
  title,
  subtitle,
  value,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && trailing === undefined,
  color,
  style,
  ...containerProps
}) => {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      style={[styles.row, style]}
      {...containerProps}
    >
      {icon ? <Icon icon={icon} color={color ?? 'link'} size={22} /> : leading}
      <View style={styles.body}>
        <AppText variant="strong" color={color}>
          {title}
        </AppText>
        <Subtitle text={subtitle} />
      </View>
      {value ? (
        <AppText color="muted" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
      {hasChevron && (
        <Icon icon={ChevronRight} size={18} style={styles.chevron} />
      )}
    </Container>
  );
};

const useStyles = createThemedStyles(({ spacing, touchTarget }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTarget,
  },
  body: { flex: 1, paddingVertical: spacing.xs },
  value: { maxWidth: '45%', textAlign: 'right' },
  chevron: { marginStart: -spacing.sm },
}));

export default memo(ListRow);
