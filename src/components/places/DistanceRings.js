import { Fragment, memo } from 'react';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import { formatDistance } from '../../domain/places/formatDistance';
import useTheme from '../../hooks/useTheme';

const RING_STEPS_M = [500, 250, 100, 50];

const DistanceRings = ({ width, height, radiusM, dpPerM }) => {
  const { colors } = useTheme();
  const stepM = RING_STEPS_M.find(step => 2 * step <= radiusM) ?? 20;
  return (
    <Svg aria-hidden width={width} height={height}>
      <G
        transform={`translate(${width / 2} ${height / 2})`}
        fill={colors.muted}
        fontFamily="sans-serif"
        fontSize={11}
        textAnchor="middle"
      >
        <Path
          d={`M${-width} 0H${width}M0 ${22 - height / 2}V0`}
          stroke={colors.border}
        />
        <Text y={16 - height / 2}>N</Text>
        {[stepM, 2 * stepM, 3 * stepM, 4 * stepM].map(ringM => (
          <Fragment key={ringM}>
            <Circle
              r={ringM * dpPerM}
              fill="none"
              stroke={colors.muted}
              strokeOpacity={0.4}
            />
            {ringM * dpPerM < height / 2 && (
              <Text y={ringM * dpPerM - 6}>{formatDistance(ringM)}</Text>
            )}
          </Fragment>
        ))}
      </G>
    </Svg>
  );
};

export default memo(DistanceRings);
