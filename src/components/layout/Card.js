import { memo } from 'react';
import { View } from 'react-native';
import createThemedStyles from '../../hooks/createThemedStyles';
import Touchable from '../controls/Touchable';
import SectionTitle from '../typography/SectionTitle';

/** `accessory` is an element at the end of the title row. With `onPress` the card is a button. */
const Card = ({ title, accessory, style, children, ...containerProps }) => {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={[styles.card, style]} {...containerProps}>
      {title ? (
        <View style={styles.header}>
          <SectionTitle title={title} />
          {accessory}
        </View>
      ) : null}
      {children}
    </Container>
  );
};

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
}));

export default memo(Card);
