import { NOTE_MODES, choiceGroupId, noteGroupId, setNoteMode } from '@school-pickup/core/editor/form';
import { chosenOption } from '@school-pickup/core/editor/review';
import { groupBy } from '@school-pickup/core/lists';
import { NoteField } from '@/components/fields/NoteField';
import { Card, ChipGroup } from '@/components/ui';
import { useEdit } from '@/hooks/useEditorForm';
import { useText } from '@/hooks/useText';
import { FormField } from './FormField';

export function NoteFields({ form, family, days }) {
  const { t, wording } = useText();
  const edit = useEdit();
  const needsNote = ({ child, school }) =>
    form.kind === 'dismissal' &&
    chosenOption(family, school.id, form.choices[choiceGroupId(form, child)])?.requiresNote;
  const labelFor = ({ child, date }) =>
    ({
      child: () => t('editor.noteForChild', { name: child.name }),
      hours: () => t('editor.noteForDay', { date: wording.date(date) }),
    })[form.noteMode]?.();

  return (
    <Card className="gap-4">
      {(days.length > 1 || form.noteMode !== 'shared') && (
        <ChipGroup
          label={t('editor.noteMode')}
          choices={NOTE_MODES.map((value) => ({ value, title: t(`editor.noteModes.${value}`) }))}
          value={form.noteMode}
          onChange={(mode) => edit(setNoteMode, mode)}
        />
      )}
      {[...groupBy(days, (day) => noteGroupId(form, day))].map(([groupId, own]) => (
        <FormField
          key={groupId}
          as={NoteField}
          field="note"
          groupId={groupId}
          days={own}
          label={labelFor(own[0])}
          need={own.some(needsNote) ? 'required' : 'optional'}
        />
      ))}
    </Card>
  );
}
