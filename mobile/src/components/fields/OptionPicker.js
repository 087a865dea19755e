import { SHORT_LIST, searchOptions } from '@school-pickup/core/editor/optionList';
import { describeFormError } from '@school-pickup/core/wording/formErrors';
import { useCallback, useId, useMemo, useRef, useState } from 'react';
import { Box, Button, FieldLine, Text } from '@/components/ui';
import { useReveal } from '@/hooks/useReveal';
import { useText } from '@/hooks/useText';
import { DropButtons } from './DropButtons';
import { OptionRow } from './OptionRow';
import { OptionSearch } from './OptionSearch';
import { optionFacts } from './optionFacts';

/**
 * One school's `options`, in its own order, as a radio list that folds to the `chosen` one. `days` are the days
 * that it must be offered on. Children are the option's fields, brought into view on choosing. `onChoose`
 * should keep its identity.
 */
export function OptionPicker(props) {
  const { label, options, chosen, days, errors, onChoose, onDrop, focusRequest, children } = props;
  const text = useText();
  const { t, wording } = text;
  const lineId = useId();
  const frameRef = useRef(null);
  const [unfoldedOn, setUnfoldedOn] = useState(null);
  const [query, setQuery] = useState('');
  const [revealRequest, setRevealRequest] = useState(null);
  const factsOf = useMemo(() => optionFacts(text, days), [text, days]);
  useReveal(frameRef, { focusRequest });
  useReveal(frameRef, { focusRequest: revealRequest, focusRef: null });

  const choose = useCallback(
    (option) => {
      setUnfoldedOn(null);
      setQuery('');
      setRevealRequest({});
      onChoose(option);
    },
    [onChoose],
  );
  const unfold = useCallback((option) => setUnfoldedOn(option.id), []);

  const folded = Boolean(chosen) && unfoldedOn !== chosen.id;
  const shown = folded ? [chosen] : searchOptions(options, query);
  const error = errors.map((each) => describeFormError(wording, each)).join('\n');

  return (
    <Box ref={frameRef} className="gap-3">
      <FieldLine id={lineId} error={error} />
      <DropButtons errors={errors} onDrop={onDrop} />
      <Box
        className={[
          'rounded-2xl border',
          folded ? 'border-indigo-600 bg-indigo-50' : 'border-gray-200 bg-white',
          error && 'border-red-700',
        ]}
      >
        {options.length > SHORT_LIST && !folded && (
          <OptionSearch count={options.length} query={query} onChange={setQuery} />
        )}
        {shown.length ? (
          <Box
            role="radiogroup"
            aria-label={label}
            aria-invalid={Boolean(error)}
            aria-describedby={error ? lineId : undefined}
          >
            {shown.map((option, index) => (
              <OptionRow
                key={option.id}
                option={option}
                first={index === 0}
                checked={option.id === chosen?.id}
                onChoose={folded ? unfold : choose}
                {...factsOf(option)}
                {...(folded && { reason: null, disabled: false })}
              />
            ))}
          </Box>
        ) : (
          <Text role="alert" className="p-4">
            {t('option.noMatch')}
          </Text>
        )}
        {folded && options.length > 1 && (
          <Button
            small
            variant="ghost"
            icon="chevron-down"
            title={t('option.showAll', { count: options.length })}
            className="rounded-t-none rounded-b-2xl border-t border-indigo-200 bg-white"
            onPress={() => unfold(chosen)}
          />
        )}
      </Box>
      {children}
    </Box>
  );
}
