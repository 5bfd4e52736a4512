import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { memo } from 'react';
import { View } from 'react-native';
import createThemedStyles from '../../hooks/createThemedStyles';
import IconButton from '../controls/IconButton';
import AppText from '../typography/AppText';
import Subtitle from '../typography/Subtitle';

const ScreenHeader = ({ title, subtitle, actions, hasBackButton }) => {
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <View style={[styles.header, !hasBackButton && styles.tabHeader]}>
      {hasBackButton && (
        <IconButton
          icon={ArrowLeft}
          color="text"
          size={24}
          label="Back"
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={styles.titles}>
        <AppText role="heading" variant={hasBackButton ? 'heading' : 'title'}>
          {title}
        </AppText>
        <Subtitle text={subtitle} />
      </View>
      {actions}
    </View>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  tabHeader: { paddingStart: spacing.lg, paddingVertical: spacing.md },
  titles: { flex: 1 },
}));

export default memo(ScreenHeader);
