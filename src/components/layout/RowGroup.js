import { Children, Fragment, memo } from 'react';
import { View } from 'react-native';
import createThemedStyles from '../../hooks/createThemedStyles';
import SectionTitle from '../typography/SectionTitle';
import Card from './Card';
import Divider from './Divider';

/** A card of rows with dividers between them, below an optional `title`. */
const RowGroup = ({ title, testID, children }) => {
  const styles = useStyles();
  return (
    <View testID={testID}>
      {title ? <SectionTitle title={title} style={styles.title} /> : null}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  title: { marginTop: spacing.xs, marginBottom: spacing.sm },
  card: { gap: spacing.xs, paddingVertical: spacing.xs },
}));

export default memo(RowGroup);
