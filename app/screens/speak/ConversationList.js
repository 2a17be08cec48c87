import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { MessagesSquare } from '../../components/icons';
import { ScreenBody } from '../../components/ScreenFrame';
import { StateMessage } from '../../components/StateMessage';
import { UtteranceBubble } from './UtteranceBubble';

/** The utterances, newest at the bottom, followed by `activity` while `isActive`. */
export function ConversationList({ utterances, isActive, activity, onCorrect }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const latestId = utterances.at(-1)?.id;

  useEffect(() => {
    listRef.current?.scrollToEnd({ animated: true });
  }, [latestId, isActive]);

  if (utterances.length === 0) {
    return (
      <ScreenBody justifyContent="flex-end">
        {isActive ? (
          activity
        ) : (
          <StateMessage
            icon={MessagesSquare}
            title={t('speak.empty.title')}
            text={t('speak.empty.text')}
          />
        )}
      </ScreenBody>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={utterances}
      keyExtractor={(utterance) => utterance.id}
      getItemType={(utterance) => utterance.direction}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
      renderItem={({ item }) => <UtteranceBubble utterance={item} onCorrect={onCorrect} />}
      ListFooterComponent={
        <YStack paddingHorizontal="$md" paddingTop="$ms" paddingBottom={isActive ? '$ms' : 0}>
          {activity}
        </YStack>
      }
    />
  );
}
