import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import CardSlice from '../../components/layout/CardSlice';
import ListRow from '../../components/layout/ListRow';
import { formatAllowlist } from '../../domain/rules/formatAllowlist';
import createThemedStyles from '../../hooks/createThemedStyles';

const AllowlistLink = () => {
  const navigation = useNavigation();
  const summary = useSelector(state => formatAllowlist(state.allowlist));
  return (
    <CardSlice isFirst isLast>
      <ListRow
        icon={ShieldCheck}
        title="Always let through"
        subtitle={summary}
        onPress={() => navigation.navigate('Allowlist')}
        testID="open-allowlist"
        style={useStyles().row}
      />
    </CardSlice>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));

export default memo(AllowlistLink);
