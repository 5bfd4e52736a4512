import { memo } from 'react';
import { View } from 'react-native';
import { formatAppLabel } from '../../../domain/apps';
import createThemedStyles from '../../../hooks/createThemedStyles';
import RuleModeControl from '../../apps/RuleModeControl';
import SectionTitle from '../../typography/SectionTitle';

/** The part of a menu that sets the rule of `app`. */
const AppRuleSection = ({ app }) => (
  <View style={useStyles().section}>
    <SectionTitle title={`Rule for ${formatAppLabel(app)}`} />
    <RuleModeControl app={app} />
  </View>
);

const useStyles = createThemedStyles(({ spacing }) => ({
  section: { gap: spacing.sm, paddingTop: spacing.sm },
}));

export default memo(AppRuleSection);
