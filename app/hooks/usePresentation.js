import { useEffect } from 'react';

import { useForegroundChange } from './useForegroundChange';
import { useServices } from './useServices';

/** Keep the screen awake and bright while the component is mounted and the app is active. */
export function usePresentation() {
  const { display } = useServices();
  useEffect(() => {
    display.startPresentation();
    return () => void display.endPresentation();
  }, [display]);
  useForegroundChange({
    onForeground: display.startPresentation,
    onBackground: display.endPresentation,
  });
}
