import { Panel } from './Panel';
import { PhraseText } from './PhraseText';

// Who is allergic and how severely stand out from the instructions that follow them.
const ALLERGY_EMPHASES = [
  { size: 40, color: '$danger' },
  { size: 28, color: '$danger' },
];
const NOTE_SIZE = 24;

/** Notes for staff in a tinted block. `isAllergy` is for the notes of composeAllergyNotes. */
export function StaffNotes({ notes, isAllergy = false, isEnglishShown }) {
  if (notes.length === 0) return null;
  return (
    <Panel gap="$md" backgroundColor={isAllergy ? '$dangerTint' : '$page'}>
      {notes.map((note, index) => (
        <PhraseText
          key={note.en}
          phrase={note}
          size={NOTE_SIZE}
          isEnglishShown={isEnglishShown}
          {...(isAllergy && ALLERGY_EMPHASES[index])}
        />
      ))}
    </Panel>
  );
}
