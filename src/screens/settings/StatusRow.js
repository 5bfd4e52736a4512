import { memo } from 'react';
import Button from '../../components/controls/Button';
import Pill from '../../components/feedback/Pill';
import ListRow from '../../components/layout/ListRow';
import createThemedStyles from '../../hooks/createThemedStyles';

/** A `ListRow` that ends in "On", or in a `Button` with the props `action`. */
const StatusRow = ({ isOn, action, ...rowProps }) => {
  const styles = useStyles();
  const button = action && (
    <Button
      variant="link"
      aria-label={`${action.label} ${rowProps.title}`}
      style={styles.button}
      {...action}
    />
  );
  return (
    <ListRow
      trailing={isOn ? <Pill tone="success" label="On" /> : button}
      {...rowProps}
    />
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  button: { marginHorizontal: -spacing.md },
}));

export default memo(StatusRow);
