import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { applyPreferenceEdits } from '../models/preferences';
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
    const current = usePreferencesStore.getState();
    const edited = { ...values, note: values.note.trim() };
    const changes = applyPreferenceEdits(current, defaultValues, edited);
    if (changes.note !== current.note) {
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
    isDirty: formState.isDirty,
    isSaving: isRunning,
    savePreferences: (onSaved) =>
      handleSubmit((values) => runExclusive((signal) => saveValues(values, signal, onSaved)))(),
  };
}
