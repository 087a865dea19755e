import { chooseOption, fieldId } from '@school-pickup/core/editor/form';
import { chosenOption, optionIssues } from '@school-pickup/core/editor/review';
import { optionsAt } from '@school-pickup/core/family';
import { groupBy, unique } from '@school-pickup/core/lists';
import { optionFields } from '@school-pickup/core/rules/option';
import { namesIn } from '@school-pickup/core/wording/issues';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { CarNumberField } from '@/components/fields/CarNumberField';
import { OptionPicker } from '@/components/fields/OptionPicker';
import { TimeField } from '@/components/fields/TimeField';
import { Card, Section } from '@/components/ui';
import { useEdit } from '@/hooks/useEditorForm';
import { usePlans } from '@/hooks/usePlans';
import { useText } from '@/hooks/useText';
import { useZoneNote } from '@/hooks/useZoneNote';
import { selectRoutineAt } from '@/store/selectors';
import { FormField, useCheck } from './FormField';
import { IssueBanner } from './IssueBanner';

// On a phone, every two children's chips take the place of a row.
const rowsInViewFor = ({ children }) => Math.max(4, 7 - Math.ceil(children.length / 2));

/** `marksOf(option)`: whether it is the current or usual plan, and whose when siblings differ. */
function useMarks(slots) {
  const { t, wording } = useText();
  const { planAt } = usePlans();
  const routineAt = useSelector(selectRoutineAt);
  const childCount = (some) => unique(some.map(({ childId }) => childId)).length;
  const uses = {
    current: groupBy(slots, (slot) => planAt(slot)?.optionId),
    usual: groupBy(slots, (slot) => routineAt(slot)?.optionId),
  };
  const mark = (name, users) => {
    if (!users) return null;
    if (users.length === slots.length) return t(`option.${name}`);
    return childCount(users) < childCount(slots)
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
export function ChoiceGroup({ family, scope, school, slots, choice, children }) {
  const { t, wording } = useText();
  const edit = useEdit();
  const zone = useZoneNote()(school);
  const { checked, focusRequest, onDrop } = useCheck(fieldId('optionId', scope));
  const onChoose = useCallback((option) => edit(chooseOption, scope, option), [edit, scope]);
  const marksOf = useMarks(slots);

  const options = optionsAt(family, school.id);
  const option = chosenOption(family, school.id, choice);
  const issues = choice || checked || !options.length ? optionIssues(family, school, choice, slots) : [];
  const needs = option ? optionFields(option) : {};
  const title = t('editor.optionFor', { names: namesIn(wording, slots) });

  return (
    <Section title={title} subtitle={school.name}>
      {children}
      {options.length ? (
        <OptionPicker
          {...{ options, slots, marksOf, onChoose, onDrop, focusRequest }}
          label={title}
          schoolId={school.id}
          chosen={option}
          issues={issues}
          rowsInView={rowsInViewFor(family)}
        >
          {(needs.earlyTime || needs.carNumber) && (
            <Card className="gap-4">
              {needs.earlyTime && (
                <FormField
                  as={TimeField}
                  field="earlyTime"
                  need={needs.earlyTime}
                  {...{ scope, slots, zone }}
                />
              )}
              {needs.carNumber && (
                <FormField
                  as={CarNumberField}
                  field="carNumber"
                  need={needs.carNumber}
                  schoolId={school.id}
                  {...{ scope, slots }}
                />
              )}
            </Card>
          )}
        </OptionPicker>
      ) : (
        <IssueBanner issue={issues[0]} />
      )}
    </Section>
  );
}
