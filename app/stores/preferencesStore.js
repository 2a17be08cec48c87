import { createEditTimestamp } from '../models/merge';
import { DEFAULT_PREFERENCES } from '../models/preferences';
import { createPersistedStore } from './createPersistedStore';

export const usePreferencesStore = createPersistedStore('preferences', DEFAULT_PREFERENCES);

/** Apply `changes`. Saving equal values keeps `updatedAt`, so it cannot win a sync. */
export function updatePreferences(changes) {
  const preferences = usePreferencesStore.getState();
  const isChanged = Object.entries(changes).some(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(preferences[field]),
  );
  if (!isChanged) return;
  usePreferencesStore.setState({
    ...changes,
    updatedAt: createEditTimestamp(preferences.updatedAt),
  });
}
