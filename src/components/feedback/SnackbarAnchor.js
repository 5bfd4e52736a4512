import { useFocusEffect } from '@react-navigation/native';
import { createContext, memo, useCallback, useContext, useState } from 'react';
import { View } from 'react-native';

/** Holds the state setter of the snackbar's distance from the bottom inset. */
export const SnackbarOffsetContext = createContext(() => {});

/** A view at the bottom of a screen. The snackbar appears above it. */
const SnackbarAnchor = viewProps => {
  const setOffset = useContext(SnackbarOffsetContext);
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      setOffset(offset => offset + height);
      return () => setOffset(offset => offset - height);
    }, [height, setOffset]),
  );

  return (
    <View
      onLayout={event => setHeight(Math.ceil(event.nativeEvent.layout.height))}
      {...viewProps}
    />
  );
};

export default memo(SnackbarAnchor);
