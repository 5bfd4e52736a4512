import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import CardSlice from '../../components/layout/CardSlice';
import ListRow from '../../components/layout/ListRow';
import AppText from '../../components/typography/AppText';
import { formatCount } from '../../domain/formatCount';
import createThemedStyles from '../../hooks/createThemedStyles';

const describeAllowlist = ({ people, words }) =>
  [
    people.length > 0 && formatCount(people.length, 'person', 'people'),
    words.length > 0 && formatCount(words.length, 'word'),
  ]
    .filter(Boolean)
    .join(', ') || 'Choose people and words';

const RulesHeader = ({ hasRows }) => {
  const navigation = useNavigation();
  const allowlist = useSelector(state => state.allowlist);
  const styles = useStyles();
  return (
    <>
      <CardSlice isFirst isLast>
        <ListRow
          icon={ShieldCheck}
          title="Always let through"
          subtitle={describeAllowlist(allowlist)}
          onPress={() => navigation.navigate('Allowlist')}
          testID="open-allowlist"
          style={styles.allowlist}
        />
      </CardSlice>
      {hasRows && (
        <CardSlice isFirst style={styles.title}>
          <AppText
            role="heading"
            aria-level={2}
            variant="overline"
            color="muted"
          >
            Apps
          </AppText>
          <AppText variant="caption" color="muted">
            Collect and Allow apply with focus on or off.
          </AppText>
        </CardSlice>
      )}
    </>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  allowlist: { padding: spacing.lg },
  title: { gap: spacing.xs, padding: spacing.lg, paddingBottom: spacing.md },
}));

export default memo(RulesHeader);
