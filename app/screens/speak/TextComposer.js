import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { Caption } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { Keyboard, Send } from '../../components/icons';
import { PlainInput } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { MAX_TEXT_LENGTH, resolveDirection, reverseDirection } from '../../models/translation';

const COUNTER_THRESHOLD = 400;
const CHARACTERS_PER_ROW = 22;
const MAX_ROW_COUNT = 4;

/** `draft` is {text, direction}. Text over the limit is kept and cannot be sent. */
export function TextComposer({ draft, onChange, onSend, isBusy, ...inputProps }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const text = draft.text.trim();
  const direction = resolveDirection(text, draft.direction);
  const placeholder = t(`speak.placeholders.${direction}`);
  const rowCount = Math.ceil(((text || placeholder).length * fontScale) / CHARACTERS_PER_ROW);
  const isTooLong = text.length > MAX_TEXT_LENGTH;
  const canSend = text !== '' && !isTooLong && !isBusy;
  const sendDraft = () => canSend && onSend(text, direction);
  return (
    <YStack gap="$xs">
      <XStack
        alignItems="center"
        gap="$sm"
        paddingLeft="$ms"
        paddingRight="$xs"
        borderRadius="$banner"
        backgroundColor="$page"
      >
        {text === '' && <Keyboard size={20} color="$textSecondary" flexShrink={0} />}
        <PlainInput
          label={t('speak.typeLabel')}
          placeholder={placeholder}
          value={draft.text}
          onChangeText={(nextText) => onChange({ ...draft, text: nextText })}
          onSubmitEditing={sendDraft}
          multiline
          rows={Math.min(rowCount, MAX_ROW_COUNT)}
          submitBehavior="blurAndSubmit"
          returnKeyType="send"
          style={{ flex: 1, minWidth: 0, maxHeight: 120 * fontScale }}
          {...inputProps}
        />
        <Touchable
          label={t(`speak.directionLabels.${direction}`)}
          onPress={() => onChange({ ...draft, direction: reverseDirection(direction) })}
          justifyContent="center"
        >
          <Badge
            tone={direction === 'toZh' ? 'primary' : 'secondary'}
            text={t(`speak.directions.${direction}`)}
            maxTextScale={1.2}
          />
        </Touchable>
        {text !== '' && (
          <IconButton
            icon={Send}
            variant="solid"
            label={t('speak.translate')}
            isDisabled={!canSend}
            onPress={sendDraft}
            marginLeft={-8}
          />
        )}
      </XStack>
      {text.length >= COUNTER_THRESHOLD && (
        <Caption
          role={isTooLong ? 'alert' : undefined}
          color={isTooLong ? '$danger' : '$textSecondary'}
          textAlign="right"
        >
          {isTooLong && `${t('common.tooLong', { count: MAX_TEXT_LENGTH })} `}
          {text.length}/{MAX_TEXT_LENGTH}
        </Caption>
      )}
    </YStack>
  );
}
