import { NOTE_MODES, choiceGroupId, noteGroupId, setNoteMode } from '@school-pickup/core/editor/form';
import { chosenOption } from '@school-pickup/core/editor/review';
import { groupBy, unique } from '@school-pickup/core/lists';
import { fieldsOf } from '@school-pickup/core/rules/fields';
import { memo } from 'react';
import { Card, ChipGroup } from '@/components/ui';
import { useChoose } from '@/hooks/useChoose';
import { useFormSelector } from '@/hooks/useEditorForm';
import { useText } from '@/hooks/useText';
import { FormField } from './FormField';

/** A note is required when the option of any child whom it is for requires one. */
function Note({ family, ...props }) {
  const children = unique(props.days.map(({ child }) => child));
  const required = useFormSelector((form) =>
    children.some((child) => {
      const option = chosenOption(family, child.schoolId, form.choices[choiceGroupId(form, child)]);
      return fieldsOf(form.kind, option).note === 'required';
    }),
  );
  return <FormField field="note" need={required ? 'required' : 'optional'} {...props} />;
}

/** One note, or one for each child or date. Only the ways that would make a difference are offered. */
export const NoteFields = memo(function NoteFields({ family, days }) {
  const { t, wording } = useText();
  const choose = useChoose();
  const noteMode = useFormSelector((form) => form.noteMode);
  const groupsIn = (mode) => groupBy(days, (day) => noteGroupId({ noteMode: mode }, day));
  const modes = NOTE_MODES.filter(
    (mode) => mode === 'shared' || mode === noteMode || groupsIn(mode).size > 1,
  );

  function labelFor({ child, date }) {
    if (noteMode === 'child') return t('editor.noteForChild', { name: child.name });
    return noteMode === 'day' ? t('editor.noteForDay', { date: wording.date(date) }) : undefined;
  }

  return (
    <Card className="gap-4">
      {modes.length > 1 && (
        <ChipGroup
          label={t('editor.noteMode')}
          choices={modes.map((value) => ({ value, title: t(`editor.noteModes.${value}`) }))}
          value={noteMode}
          onChange={(mode) => choose(setNoteMode, mode)}
        />
      )}
      {[...groupsIn(noteMode)].map(([groupId, own]) => (
        <Note key={groupId} family={family} groupId={groupId} days={own} label={labelFor(own[0])} />
      ))}
    </Card>
  );
});
