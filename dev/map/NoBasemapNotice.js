import { memo } from 'react';
import { View } from 'react-native';
import Pill from '../../src/components/feedback/Pill';
import createThemedStyles from '../../src/hooks/createThemedStyles';

const NoBasemapNotice = () => (
  <View style={useStyles().notice}>
    <Pill tone="neutral" label="The preview has no map of this area" />
  </View>
);

const useStyles = createThemedStyles(({ spacing }) => ({
  notice: {
    position: 'absolute',
    start: 0,
    end: 0,
    top: spacing.xl,
    alignItems: 'center',
    pointerEvents: 'none',
  },
}));

export default memo(NoBasemapNotice);
