import { pickOption } from '@school-pickup/core/editor/amend';
import { fieldId } from '@school-pickup/core/editor/form';
import { chosenOption, optionErrors } from '@school-pickup/core/editor/review';
import { optionsAt } from '@school-pickup/core/family';
import { fieldsOf } from '@school-pickup/core/rules/fields';
import { memo, useCallback } from 'react';
import { OptionPicker } from '@/components/fields/OptionPicker';
import { useChoose } from '@/hooks/useChoose';
import { useFormSelector } from '@/hooks/useEditorForm';
import { ErrorBanner } from './ErrorBanner';
import { GroupFields, useCheck } from './FormField';

/**
 * One group's choice of option and the fields that it takes, checked on `days`. The list says what each option
 * is like on `listDays`, where those are others.
 */
export const OptionChoice = memo(function OptionChoice(props) {
  const { family, groupId, label, days, listDays = days, onDrop } = props;
  const { school } = days[0];
  const choose = useChoose();
  const choice = useFormSelector((form) => form.choices[groupId]);
  const check = useCheck(fieldId('optionId', groupId));
  const onChoose = useCallback((option) => choose(pickOption, groupId, option), [choose, groupId]);

  const options = optionsAt(family, school.id);
  const errors = choice || check.checked || !options.length ? optionErrors(family, school, choice, days) : [];
  if (!options.length) return <ErrorBanner error={errors[0]} />;

  const chosen = chosenOption(family, school.id, choice);
  return (
    <OptionPicker
      {...{ label, options, chosen, errors, onChoose }}
      days={listDays}
      focusRequest={check.focusRequest}
      onDrop={onDrop ?? check.onDrop}
    >
      <GroupFields needs={fieldsOf('dismissal', chosen)} {...{ groupId, days, onDrop }} />
    </OptionPicker>
  );
});
