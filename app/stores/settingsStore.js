import { createPersistedStore } from './createPersistedStore';

export const useSettingsStore = createPersistedStore('settings', {
  hasOnboarded: false,
  // Null follows the device's region.
  language: null,
  isLocationShared: false,
  isStaffEnglishShown: true,
});

export function updateSettings(changes) {
  useSettingsStore.setState(changes);
}
