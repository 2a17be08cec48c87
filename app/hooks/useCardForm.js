import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { saveCard } from '../stores/cardStore';
import { useExclusiveAction } from './useExclusiveAction';
import { useMeteredCall } from './useMeteredCall';
import { useServices } from './useServices';

/**
 * Edit `card`, which has no `id` if it is new. Chinese that the user has not typed belongs to one
 * English text, so a change of the English needs a new translation before the card can be saved.
 */
export function useCardForm(card) {
  const { api } = useServices();
  const { sendMeteredCall } = useMeteredCall();
  const { isRunning, runExclusive } = useExclusiveAction();
  const { control, handleSubmit, setValue, getValues, trigger, formState } = useForm({
    defaultValues: { category: card.category, en: card.en ?? '', zh: card.zh ?? '' },
  });
  // The last pair of texts that is known to match, with how its Chinese was produced.
  const [pair, setPair] = useState({ en: '', zh: '', ...card });
  const [failure, setFailure] = useState(null);
  const [en, zh] = useWatch({ control, name: ['en', 'zh'] }).map((text) => text.trim());
  const isChineseTyped = zh !== pair.zh;
  const needsTranslation = zh === '' || (!isChineseTyped && en !== pair.en);

  async function requestPair(signal) {
    const translation = await api.translateText(en, 'toZh', signal);
    const backTranslation = await api.translateText(translation.target, 'toUser', signal);
    return {
      en,
      zh: translation.target,
      pinyin: translation.pinyin,
      isMachineTranslated: true,
      isWordByWord: translation.method === 'gloss',
      backTranslation: backTranslation.target,
    };
  }

  function translateCard() {
    return runExclusive(async (signal) => {
      if (!(await trigger('en'))) return;
      setFailure(null);
      const sendRequest = () => requestPair(signal);
      const { status, result } = await sendMeteredCall({ kind: 'text', signal, sendRequest });
      if (status === 'offline' || status === 'failed') setFailure(status);
      if (status !== 'succeeded') return;
      setPair(result);
      setValue('zh', result.zh, { shouldDirty: true, shouldValidate: true });
    });
  }

  function storeCard(onSaved) {
    return runExclusive(async () => {
      await saveCard({
        id: card.id,
        category: getValues('category'),
        en,
        zh,
        pinyin: isChineseTyped ? '' : pair.pinyin,
        isMachineTranslated: !isChineseTyped && Boolean(pair.isMachineTranslated),
      });
      onSaved(getValues('category'));
    });
  }

  return {
    control,
    failure,
    needsTranslation,
    review: needsTranslation || isChineseTyped ? null : pair,
    isDirty: formState.isDirty,
    isBusy: isRunning,
    submitCard: (onSaved) =>
      needsTranslation ? translateCard() : handleSubmit(() => storeCard(onSaved))(),
  };
}
