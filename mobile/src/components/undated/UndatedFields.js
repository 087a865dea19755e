import { SCHOOL_WEEKDAYS } from '@school-pickup/core/calendar/dates';
import { EVERYONE, chooseOption, fieldId } from '@school-pickup/core/editor/form';
import { optionErrors } from '@school-pickup/core/editor/review';
import { subjectOf, routineDays } from '@school-pickup/core/editor/undated';
import { optionsAt } from '@school-pickup/core/family';
import { fieldsOf } from '@school-pickup/core/rules/fields';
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

function Choice({ form, family, days, onDrop }) {
  const { t, wording } = useText();
  const edit = useEdit();
  const { child, school, groupId, choice, option } = subjectOf(form, family);
  const { checked, focusRequest } = useCheck(fieldId('optionId', groupId));
  const onChoose = useCallback((chosen) => edit(chooseOption, groupId, chosen), [edit, groupId]);
  const options = optionsAt(family, school.id);
  return (
    <Section title={t('editor.kinds.dismissal')} subtitle={school.name}>
      <OptionPicker
        key={school.id}
        {...{ options, onChoose, onDrop, focusRequest }}
        label={wording.t('field.optionId.label')}
        schoolId={school.id}
        chosen={option}
        days={routineDays(child, school, form.weekdays ?? SCHOOL_WEEKDAYS)}
        errors={choice || checked || !options.length ? optionErrors(family, school, choice, days) : []}
      />
    </Section>
  );
}

/** The editor's fields for the form's kind, judged on weekday `days`. `onDrop` leaves some of those out. */
export function UndatedFields({ form, family, days, onDrop }) {
  const { school, groupId, option } = subjectOf(form, family);
  const zone = useZoneNote()(school);
  const needs = fieldsOf(form.kind, option);
  const input = (as, field, props) =>
    needs[field] && <FormField need={needs[field]} {...{ as, field, groupId, days }} {...props} />;
  return (
    <>
      {form.kind === 'dismissal' ? (
        <Choice {...{ form, family, days, onDrop }} />
      ) : (
        <RequestFields kind={form.kind} days={days} />
      )}
      <Card className="gap-4">
        {input(TimeField, 'earlyTime', { zone, onDrop })}
        {input(CarNumberField, 'carNumber', { schoolId: school.id })}
        {input(NoteField, 'note', { groupId: EVERYONE })}
      </Card>
    </>
  );
}
