import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While the caller is mounted, Android's Back calls `onBack` only. */
export default function useBackButton(onBack) {
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBack(),
    );
    return () => subscription.remove();
  }, []);
}
