import { memo } from 'react';
import { Image, View } from 'react-native';
import { getInitials } from '../../domain/getInitials';
import createThemedStyles from '../../hooks/createThemedStyles';
import useAppIconUri from '../../hooks/useAppIconUri';
import AppText from '../typography/AppText';
import WorkBadge from './WorkBadge';

/** An app's launcher icon, or the initial of `appLabel` if it has none. */
const AppIcon = ({ packageName, appLabel, isWorkProfile, size = 36 }) => {
  const styles = useStyles();
  const uri = useAppIconUri(packageName);
  const shape = { width: size, height: size, borderRadius: size * 0.28 };
  return (
    <View>
      {uri !== null ? (
        <Image aria-hidden source={{ uri }} style={shape} />
      ) : (
        <View aria-hidden style={[styles.fallback, shape]}>
          <AppText
            variant="strong"
            color="card"
            allowFontScaling={false}
            style={{ fontSize: size * 0.48, lineHeight: size }}
          >
            {getInitials(appLabel, 1)}
          </AppText>
        </View>
      )}
      {isWorkProfile && <WorkBadge />}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  fallback: { alignItems: 'center', backgroundColor: colors.muted },
}));

export default memo(AppIcon);
