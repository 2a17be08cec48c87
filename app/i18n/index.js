import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';

import britishOverrides from './en-GB.json';
import americanStrings from './en-US.json';

export const LANGUAGES = ['en-US', 'en-GB'];

const BRITISH_SPELLING_REGIONS = ['GB', 'IE', 'AU', 'NZ', 'ZA', 'IN', 'SG'];

export const localization = createInstance();

localization.init({
  lng: BRITISH_SPELLING_REGIONS.includes(getLocales()[0]?.regionCode) ? 'en-GB' : 'en-US',
  fallbackLng: 'en-US',
  resources: {
    'en-US': { translation: americanStrings },
    'en-GB': { translation: britishOverrides },
  },
  initAsync: false,
  // React renders interpolated values as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});
