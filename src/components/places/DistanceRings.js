import { Fragment, memo } from 'react';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import { formatDistance } from '../../domain/places/formatDistance';
import useTheme from '../../hooks/useTheme';

const RING_STEPS_M = [50, 100, 250, 500];

const DistanceRings = ({ width, height, radiusM, dpPerM }) => {
  const { colors } = useTheme();
  const stepM = RING_STEPS_M.find(step => 3 * step >= radiusM) ?? radiusM / 2;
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
          d={`M${-width} 0H${width}M0 ${-height}V0`}
          stroke={colors.border}
        />
        <G transform={`translate(${18 - width / 2} ${12 - height / 2})`}>
          <Path d="M0 0L5 11L0 8L-5 11Z" />
          <Text y={24}>N</Text>
        </G>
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
