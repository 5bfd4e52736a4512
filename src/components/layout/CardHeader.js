import { memo } from 'react';
import { View } from 'react-native';
import createThemedStyles from '../../hooks/createThemedStyles';
import SectionTitle from '../typography/SectionTitle';

/** A row with `title` at its start and `children` at its end. */
const CardHeader = ({ title, children }) => (
  <View style={useStyles().header}>
    <SectionTitle title={title} />
    {children}
  </View>
);

const useStyles = createThemedStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
}));

export default memo(CardHeader);
