import { memo } from 'react';
import { View } from 'react-native';
import createThemedStyles from '../../hooks/createThemedStyles';
import Touchable from '../controls/Touchable';
import SectionTitle from '../typography/SectionTitle';

/** With `onPress` the card is a button. */
const Card = ({ title, style, children, ...containerProps }) => {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={[styles.card, style]} {...containerProps}>
      {title ? <SectionTitle title={title} /> : null}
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
}));

export default memo(Card);
