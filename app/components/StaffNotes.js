import { Panel } from './Panel';
import { PhraseText } from './PhraseText';

const HEADLINE_SIZE = 40;
const NOTE_SIZE = 28;

/** Notes for staff in a tinted block. An allergy block is red and opens with a larger sentence. */
export function StaffNotes({ notes, isAllergy = false, isEnglishShown }) {
  if (notes.length === 0) return null;
  return (
    <Panel gap="$md" backgroundColor={isAllergy ? '$dangerTint' : '$page'}>
      {notes.map((note, index) => (
        <PhraseText
          key={note.en}
          phrase={note}
          size={isAllergy && index === 0 ? HEADLINE_SIZE : NOTE_SIZE}
          color={isAllergy ? '$danger' : '$text'}
          isEnglishShown={isEnglishShown}
        />
      ))}
    </Panel>
  );
}
