import { useState } from 'react';

/**
 * Selects the hour below a tap or a drag on the view with `chartProps`. One
 * target covers the chart, because a single bar is too narrow to be one.
 */
export default function useHourSelection({ countsByHour, busiestHour }) {
  const [width, setWidth] = useState(0);
  const [touchedHour, setTouchedHour] = useState(null);
  const selectHour = ({ nativeEvent: { locationX } }) => {
    const hour = Math.floor((locationX / width) * countsByHour.length);
    setTouchedHour(Math.min(Math.max(hour, 0), countsByHour.length - 1));
  };
  return {
    width,
    selectedHour: touchedHour ?? busiestHour,
    chartProps: {
      onLayout: event => setWidth(event.nativeEvent.layout.width),
      onStartShouldSetResponder: () => width > 0,
      onResponderGrant: selectHour,
      onResponderMove: selectHour,
    },
  };
}
