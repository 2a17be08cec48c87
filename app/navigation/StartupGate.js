import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useStartup } from '../hooks/useStartup';
import { FailureScreen } from '../screens/FailureScreen';
import { useSettingsStore } from '../stores/settingsStore';

SplashScreen.preventAutoHideAsync();

/** Keep the splash screen until the stored data is loaded, then render `children`. */
export function StartupGate({ children }) {
  const { i18n } = useTranslation();
  const { status, retryStartup } = useStartup();
  const language = useSettingsStore((state) => state.language);

  useEffect(() => {
    if (language && language !== i18n.language) i18n.changeLanguage(language);
  }, [i18n, language]);

  useEffect(() => {
    if (status !== 'loading') SplashScreen.hideAsync();
  }, [status]);

  if (status === 'failed') return <FailureScreen onRetry={retryStartup} />;
  return status === 'ready' ? children : null;
}
