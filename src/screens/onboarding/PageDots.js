import { memo } from 'react';
import { View } from 'react-native';
import createThemedStyles from '../../hooks/createThemedStyles';

const PageDots = ({ pageCount, pageIndex }) => {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${pageIndex + 1} of ${pageCount}`}
      style={styles.dots}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index === pageIndex && styles.currentDot]}
        />
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, opacity, radius }) => ({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.muted,
    opacity: opacity.disabled,
  },
  currentDot: { width: 22, backgroundColor: colors.collected, opacity: 1 },
}));

export default memo(PageDots);
