import { memo } from 'react';
import AppText from '../../components/typography/AppText';
import createThemedStyles from '../../hooks/createThemedStyles';

export const SEARCH_SCOPE_MESSAGE =
  'Only collected notifications are searched.';

const SearchScopeNote = () => (
  <AppText variant="caption" color="muted" style={useStyles().note}>
    {SEARCH_SCOPE_MESSAGE}
  </AppText>
);

const useStyles = createThemedStyles(({ spacing }) => ({
  note: { paddingBottom: spacing.lg, textAlign: 'center' },
}));

export default memo(SearchScopeNote);
