import { memo, useState } from 'react';
import { View } from 'react-native';
import Card from '../../components/layout/Card';
import AppText from '../../components/typography/AppText';
import { formatTimeOfDay } from '../../domain/formatTime';
import HourlyChart from './HourlyChart';

const describeHours = countsByHour =>
  countsByHour
    .flatMap((count, hour) =>
      count > 0 ? `${count} at ${formatTimeOfDay(hour, 0)}` : [],
    )
    .join(', ');

const HourlyCard = ({ countsByHour, busiestHour }) => {
  const [width, setWidth] = useState(0);
  return (
    <Card
      title="By hour"
      accessory={
        <AppText variant="caption" color="muted">
          Busiest at {formatTimeOfDay(busiestHour, 0)}
        </AppText>
      }
    >
      <View
        accessible
        role="img"
        aria-label={`Notifications by hour: ${describeHours(countsByHour)}`}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <HourlyChart
            countsByHour={countsByHour}
            busiestHour={busiestHour}
            width={width}
          />
        )}
      </View>
    </Card>
  );
};

export default memo(HourlyCard);
