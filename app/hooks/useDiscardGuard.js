import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Intercept leaving a form while `hasUnsavedChanges`, so that the screen can ask first. */
export function useDiscardGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);
  const [exit, setExit] = useState(null);

  usePreventRemove(hasUnsavedChanges && !exit, () => setIsAsking(true));
  // The navigation runs after the render that lifts the guard.
  useEffect(() => {
    exit?.navigate();
  }, [exit]);

  return {
    isAsking: isAsking && !exit,
    stayOnScreen: () => setIsAsking(false),
    leaveScreen: (navigate = navigation.goBack) => setExit((current) => current ?? { navigate }),
  };
}
