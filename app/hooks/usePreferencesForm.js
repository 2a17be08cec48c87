import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { updatePreferences, usePreferencesStore } from '../stores/preferencesStore';
import { showToast } from '../stores/toastStore';
import { hasChinese } from '../utils/text';
import { useExclusiveAction } from './useExclusiveAction';
import { useMeteredCall } from './useMeteredCall';
import { useServices } from './useServices';

function getEditablePreferences() {
  const { noteZh, updatedAt, ...values } = usePreferencesStore.getState();
  return values;
}

export function usePreferencesForm() {
  const { t } = useTranslation();
  const { api } = useServices();
  const { sendMeteredCall } = useMeteredCall();
  const { isRunning, runExclusive } = useExclusiveAction();
  const [defaultValues] = useState(getEditablePreferences);
  const { control, handleSubmit, formState } = useForm({ defaultValues });
  const { isDirty, dirtyFields } = formState;

  /** Return whether the note now has a reliable Chinese version. */
  async function translateNote(note, signal) {
    const outcome = await sendMeteredCall({
      kind: 'text',
      signal,
      sendRequest: () => api.translateText(note, 'toZh', signal),
      // A word-by-word gloss must not reach staff as a sentence about food.
      isEmpty: (translation) => translation.method === 'gloss',
      storeResult: (translation) => updatePreferences({ noteZh: translation.target }),
    });
    return outcome.status === 'succeeded';
  }

  async function saveValues(values, signal, onSaved) {
    // Untouched fields are left out, so that a change synced meanwhile is not reverted.
    const changes = Object.fromEntries(
      Object.keys(dirtyFields).map((name) => [name, values[name]]),
    );
    if ('note' in changes) {
      changes.note = changes.note.trim();
      const isWrittenInChinese = hasChinese(changes.note) && !/[a-z]{3}/i.test(changes.note);
      changes.noteZh = isWrittenInChinese ? changes.note : '';
    }
    updatePreferences(changes);
    const { note, noteZh } = usePreferencesStore.getState();
    const isNoteReady = note === '' || noteZh !== '' || (await translateNote(note, signal));
    if (signal.aborted) return;
    if (!isNoteReady) showToast(t('preferences.noteUntranslated'));
    onSaved();
  }

  return {
    control,
    isDirty,
    isSaving: isRunning,
    savePreferences: (onSaved) =>
      handleSubmit((values) => runExclusive((signal) => saveValues(values, signal, onSaved)))(),
  };
}
