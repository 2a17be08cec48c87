import { XStack, YStack } from 'tamagui';

import { Caption } from '../../components/AppText';
import { ChineseText } from '../../components/ChineseText';
import { PhraseText } from '../../components/PhraseText';
import { StaffNotes } from '../../components/StaffNotes';
import { NOTES_BELOW_PHRASE, ORDER_GREETING } from '../../data/staffPhrases';
import { useOrder } from '../../hooks/useOrder';
import { useScanDetail } from '../../hooks/useScanDetail';
import {
  composeAllergyNotes,
  composeDietNotes,
  composeOrderLine,
  composePriceRequests,
} from '../../models/staffNotes';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { PresentationFrame } from '../../templates/PresentationFrame';
import { getItemName } from '../../utils/menuText';

// With more lines, the notes could start below the fold and be missed.
const MAX_LINE_COUNT_WITHOUT_REMINDER = 2;

function NotesReminder({ allergyHeadline, hasDietNotes }) {
  if (!allergyHeadline && !hasDietNotes) return null;
  const tone = allergyHeadline ? 'danger' : 'warning';
  return (
    <YStack padding="$ms" borderRadius="$banner" backgroundColor={`$${tone}Tint`}>
      <ChineseText size={20} isBold color={`$${tone}`}>
        {allergyHeadline?.zh}
        {NOTES_BELOW_PHRASE.zh}
      </ChineseText>
    </YStack>
  );
}

function StaffOrderLine({ line, isEnglishShown }) {
  const { name, quantity } = composeOrderLine(line);
  return (
    <XStack
      alignItems="center"
      gap="$ms"
      paddingBottom="$ms"
      borderBottomWidth={1}
      borderColor="$divider"
    >
      <YStack flex={1}>
        <ChineseText size={40} isBold>
          {name}
        </ChineseText>
        {isEnglishShown && <Caption>{getItemName(line)}</Caption>}
      </YStack>
      <ChineseText size={40} isBold color="$primary">
        {quantity}
      </ChineseText>
    </XStack>
  );
}

export function StaffViewScreen({ route }) {
  const { scanId } = route.params;
  const { result } = useScanDetail(scanId);
  const { lines } = useOrder(scanId, result?.dishes);
  const preferences = usePreferencesStore();
  const allergyNotes = composeAllergyNotes(preferences);
  const dietNotes = composeDietNotes(preferences);
  const otherNotes = [...dietNotes, ...composePriceRequests(lines)];
  const spokenText = [
    ORDER_GREETING.zh,
    ...lines.map(composeOrderLine).map(({ name, quantity }) => `${name}，${quantity}。`),
    ...[...allergyNotes, ...otherNotes].map((note) => note.zh),
  ].join('');

  return (
    <PresentationFrame
      spokenText={spokenText}
      answerSet="order"
      renderBody={(isEnglishShown) => (
        <>
          {lines.length > MAX_LINE_COUNT_WITHOUT_REMINDER && (
            <NotesReminder allergyHeadline={allergyNotes[0]} hasDietNotes={dietNotes.length > 0} />
          )}
          <PhraseText phrase={ORDER_GREETING} size={26} isEnglishShown={false} />
          {lines.map((line) => (
            <StaffOrderLine key={line.key} line={line} isEnglishShown={isEnglishShown} />
          ))}
          <StaffNotes isAllergy notes={allergyNotes} isEnglishShown={isEnglishShown} />
          <StaffNotes notes={otherNotes} isEnglishShown={isEnglishShown} />
        </>
      )}
    />
  );
}
