import { SHORT_LIST, optionSections, searchOptions } from '@school-pickup/core/editor/optionList';
import { findProblems } from '@school-pickup/core/editor/days';
import { checkOptionOffered } from '@school-pickup/core/rules/option';
import { describeFormError } from '@school-pickup/core/wording/formErrors';
import { useCallback, useDeferredValue, useId, useRef, useState } from 'react';
import { Box, Button, Field, FieldLine, Text } from '@/components/ui';
import { useRecent } from '@/hooks/useRecent';
import { useReveal } from '@/hooks/useReveal';
import { useText } from '@/hooks/useText';
import { DropButtons } from './DropButtons';
import { OptionRow } from './OptionRow';

function availability(wording, option, days) {
  const errors = findProblems(days, (day) => checkOptionOffered(option, day));
  return {
    reason: errors.map(({ problem }) => wording.problem(problem)).join(' '),
    disabled: errors.length > 0 && !errors[0].droppable,
  };
}

/**
 * One school's `options` as a radio list that folds to the `chosen` one. `days` are the days it must be
 * offered on, `errors` the errors to show, and `marksOf(option)` whose usual or current plan it is.
 * Children are the option's fields, brought into view on choosing. `onChoose` should keep its identity.
 */
export function OptionPicker(props) {
  const {
    label,
    schoolId,
    options,
    chosen,
    days,
    errors = [],
    marksOf,
    onChoose,
    onDrop,
    focusRequest,
  } = props;
  const { t, wording } = useText();
  const lineId = useId();
  const frameRef = useRef(null);
  const [unfoldedOn, setUnfoldedOn] = useState(null);
  const [query, setQuery] = useState('');
  const [foldedAt, setFoldedAt] = useState(null);
  const search = useDeferredValue(query);
  // The order is fixed on opening, so that a refresh never moves a row from under a finger.
  const [recentIds] = useState(useRecent(schoolId).optionIds);
  useReveal(frameRef, { focusRequest });
  useReveal(frameRef, { focusRequest: foldedAt, focusRef: null });

  const folded = Boolean(chosen) && unfoldedOn !== chosen.id;
  const long = options.length > SHORT_LIST;
  const choose = useCallback(
    (option) => {
      setUnfoldedOn(null);
      setQuery('');
      setFoldedAt({});
      onChoose(option);
    },
    [onChoose],
  );

  const unfold = useCallback((option) => setUnfoldedOn(option.id), []);

  const row = (option) => (
    <OptionRow
      key={`option/${option.id}`}
      option={option}
      checked={option.id === chosen?.id}
      marks={marksOf?.(option)}
      onChoose={folded ? unfold : choose}
      {...availability(wording, option, days)}
      {...(folded && { reason: null, disabled: false })}
    />
  );
  const heading = (name) => (
    <Text key={name} variant="caption" className="pt-1">
      {t(`option.section.${name}`)}
    </Text>
  );
  const sections = folded ? [] : optionSections(searchOptions(options, search), recentIds);
  // One flat list, so that the chosen row keeps its focus as the others fold away.
  const rows = folded
    ? [row(chosen)]
    : sections.flatMap(({ name, options: members }) => [
        ...(long ? [heading(name)] : []),
        ...members.map(row),
      ]);
  const error = errors.map((error) => describeFormError(wording, error)).join('\n');

  return (
    <Box ref={frameRef} className="gap-2">
      <FieldLine id={lineId} error={error} />
      <DropButtons errors={errors} onDrop={onDrop} />
      {long && !folded && (
        <Field
          label={t('option.search')}
          icon="search-outline"
          value={query}
          onChangeText={setQuery}
          hint={rows.length ? undefined : t('option.noMatch')}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="search"
        />
      )}
      {rows.length > 0 && (
        <Box
          role="radiogroup"
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error ? lineId : undefined}
          className="gap-2"
        >
          {rows}
        </Box>
      )}
      {chosen && options.length > 1 && (
        <Button
          small
          variant="ghost"
          icon={folded ? 'chevron-down' : 'chevron-up'}
          title={folded ? t('option.showAll', { count: options.length }) : t('option.keep')}
          aria-expanded={!folded}
          onPress={() => setUnfoldedOn(folded ? chosen.id : null)}
        />
      )}
      {props.children}
    </Box>
  );
}
