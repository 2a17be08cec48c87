import { Panel } from './Panel';
import { PhraseText } from './PhraseText';

// Who is allergic and how severely stand out from the instructions that follow them.
const EMPHASIZED_NOTE_COUNT = 2;
const MAX_HEADLINE_LENGTH = 16;

function selectAllergyStyle(note, index) {
  if (index >= EMPHASIZED_NOTE_COUNT) return null;
  return { color: '$danger', size: index === 0 && note.zh.length <= MAX_HEADLINE_LENGTH ? 40 : 28 };
}

/** Notes for staff in a tinted block. `isAllergy` is for the notes of composeAllergyNotes. */
export function StaffNotes({ notes, isAllergy = false, isEnglishShown }) {
  if (notes.length === 0) return null;
  return (
    <Panel gap="$md" backgroundColor={isAllergy ? '$dangerTint' : '$page'}>
      {notes.map((note, index) => (
        <PhraseText
          key={note.en}
          phrase={note}
          size={24}
          isEnglishShown={isEnglishShown}
          {...(isAllergy && selectAllergyStyle(note, index))}
        />
      ))}
    </Panel>
  );
}
