import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Call `onForeground` when the app becomes active, and `onBackground` when it stops being so. */
export function useForegroundChange({ onForeground, onBackground }) {
  const handleChange = useEffectEvent((state) =>
    state === 'active' ? onForeground?.() : onBackground?.(),
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => handleChange(state));
    return () => subscription.remove();
  }, []);
}
