import { SCHOOL_WEEKDAYS } from '@school-pickup/core/calendar/dates';
import { EVERYONE, chooseOption, fieldId } from '@school-pickup/core/editor/form';
import { optionIssues } from '@school-pickup/core/editor/review';
import { subjectOf, weekdaySlots } from '@school-pickup/core/editor/undated';
import { optionsAt } from '@school-pickup/core/family';
import { fieldsOf } from '@school-pickup/core/rules/item';
import { useCallback } from 'react';
import { FormField, useCheck } from '@/components/editor/FormField';
import { RequestFields } from '@/components/editor/RequestFields';
import { CarNumberField } from '@/components/fields/CarNumberField';
import { NoteField } from '@/components/fields/NoteField';
import { OptionPicker } from '@/components/fields/OptionPicker';
import { TimeField } from '@/components/fields/TimeField';
import { Card, Section } from '@/components/ui';
import { useEdit } from '@/hooks/useEditorForm';
import { useText } from '@/hooks/useText';
import { useZoneNote } from '@/hooks/useZoneNote';

function Choice({ form, family, slots, onDrop }) {
  const { t } = useText();
  const edit = useEdit();
  const { child, school, scope, choice, option } = subjectOf(form, family);
  const { checked, focusRequest } = useCheck(fieldId('optionId', scope));
  const onChoose = useCallback((chosen) => edit(chooseOption, scope, chosen), [edit, scope]);
  const options = optionsAt(family, school.id);
  return (
    <Section title={t('editor.kinds.dismissal')} subtitle={school.name}>
      <OptionPicker
        key={school.id}
        {...{ options, onChoose, onDrop, focusRequest }}
        label={t('field.optionId')}
        schoolId={school.id}
        chosen={option}
        slots={weekdaySlots(child, school, form.weekdays ?? SCHOOL_WEEKDAYS)}
        issues={choice || checked || !options.length ? optionIssues(family, school, choice, slots) : []}
      />
    </Section>
  );
}

/** The editor's fields for the form's kind, judged on weekday `slots`. `onDrop` leaves some of those out. */
export function UndatedFields({ form, family, slots, onDrop }) {
  const { school, scope, option } = subjectOf(form, family);
  const zone = useZoneNote()(school);
  const needs = fieldsOf(form.kind, option);
  const input = (as, field, props) =>
    needs[field] && <FormField need={needs[field]} {...{ as, field, scope, slots }} {...props} />;
  return (
    <>
      {form.kind === 'dismissal' ? (
        <Choice {...{ form, family, slots, onDrop }} />
      ) : (
        <RequestFields kind={form.kind} slots={slots} />
      )}
      <Card className="gap-4">
        {input(TimeField, 'earlyTime', { zone, onDrop })}
        {input(CarNumberField, 'carNumber', { schoolId: school.id })}
        {input(NoteField, 'note', { scope: EVERYONE })}
      </Card>
    </>
  );
}
