import { chooseOption, fieldId } from '@school-pickup/core/editor/form';
import { chosenOption, optionErrors } from '@school-pickup/core/editor/review';
import { optionsAt } from '@school-pickup/core/family';
import { groupBy, unique } from '@school-pickup/core/lists';
import { fieldsOf } from '@school-pickup/core/rules/fields';
import { namesIn } from '@school-pickup/core/wording/formErrors';
import { useCallback } from 'react';
import { CarNumberField } from '@/components/fields/CarNumberField';
import { OptionPicker } from '@/components/fields/OptionPicker';
import { TimeField } from '@/components/fields/TimeField';
import { Card, Section } from '@/components/ui';
import { useEdit } from '@/hooks/useEditorForm';
import { useText } from '@/hooks/useText';
import { useZoneNote } from '@/hooks/useZoneNote';
import { FormField, useCheck } from './FormField';
import { ErrorBanner } from './ErrorBanner';

/** `marksOf(option)`: whether it is the current or usual plan, and whose when siblings differ. */
function useMarks(days) {
  const { t, wording } = useText();
  const childCount = (some) => unique(some.map(({ childId }) => childId)).length;
  const uses = {
    current: groupBy(days, (day) => day.option?.id),
    usual: groupBy(days, (day) => day.usualOption?.id),
  };
  const mark = (name, users) => {
    if (!users) return null;
    if (users.length === days.length) return t(`option.${name}`);
    return childCount(users) < childCount(days)
      ? t(`option.${name}For`, { names: namesIn(wording, users) })
      : t(`option.${name}SomeDays`);
  };
  return (option) =>
    Object.entries(uses)
      .map(([name, byOption]) => mark(name, byOption.get(option.id)))
      .filter(Boolean)
      .join(' · ');
}

/** One choice of option, and the fields that it takes, for the children who share it. */
export function ChoiceGroup({ family, groupId, school, days, choice, children }) {
  const { t, wording } = useText();
  const edit = useEdit();
  const zone = useZoneNote()(school);
  const { checked, focusRequest, onDrop } = useCheck(fieldId('optionId', groupId));
  const onChoose = useCallback((option) => edit(chooseOption, groupId, option), [edit, groupId]);
  const marksOf = useMarks(days);

  const options = optionsAt(family, school.id);
  const option = chosenOption(family, school.id, choice);
  const errors = choice || checked || !options.length ? optionErrors(family, school, choice, days) : [];
  const needs = fieldsOf('dismissal', option);
  const title = t('editor.optionFor', { names: namesIn(wording, days) });

  return (
    <Section title={title} subtitle={school.name}>
      {children}
      {options.length ? (
        <OptionPicker
          {...{ options, days, marksOf, onChoose, onDrop, focusRequest }}
          label={title}
          schoolId={school.id}
          chosen={option}
          errors={errors}
        >
          {(needs.earlyTime || needs.carNumber) && (
            <Card className="gap-4">
              {needs.earlyTime && (
                <FormField
                  as={TimeField}
                  field="earlyTime"
                  need={needs.earlyTime}
                  {...{ groupId, days, zone }}
                />
              )}
              {needs.carNumber && (
                <FormField
                  as={CarNumberField}
                  field="carNumber"
                  need={needs.carNumber}
                  schoolId={school.id}
                  {...{ groupId, days }}
                />
              )}
            </Card>
          )}
        </OptionPicker>
      ) : (
        <ErrorBanner error={errors[0]} />
      )}
    </Section>
  );
}
