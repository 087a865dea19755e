import { requestsTakenBy, setsPlan } from '@school-pickup/core/review/changes';
import { describeAuthor } from '@school-pickup/core/wording/describe';
import { Box, Text, Wrap } from '@/components/ui';
import { asEntered, useChangeWording } from '@/hooks/useChangeWording';
import { useText } from '@/hooks/useText';
import { Answer, Question } from './Question';
import { Replaced } from './Replaced';
import { WhoAndWhen } from './WhoAndWhen';

const atStakeOn = (day) => (setsPlan(day) ? [day.plan] : requestsTakenBy(day));

function SavedOnDay({ day }) {
  const { t, wording } = useText();
  const { wholeDay, cleared, newUsual } = useChangeWording();
  const atStake = atStakeOn(day);
  const records = [day.plan, ...day.requests];
  // After someone else's change the whole day is shown, since any part of it may be what is new.
  const shown = wholeDay(day)
    .map((description, index) => ({ text: asEntered(description), record: records[index] }))
    .filter(({ record }) => day.overwrite.conflict || atStake.includes(record));
  // Keeping the option makes it easy to miss that its other values go.
  const losses = day.chosen === day.option ? cleared(day) : [];

  return (
    <>
      {shown.map(({ text, record }) => {
        const author = describeAuthor(wording, record, day.school);
        return (
          <Box key={text}>
            <Text className="text-gray-900">
              {t(atStake.includes(record) ? 'review.before' : 'review.stays', { plan: text })}
            </Text>
            {author ? <Text variant="secondary">{author}</Text> : null}
          </Box>
        );
      })}
      {[newUsual(day), ...losses].filter(Boolean).map((line) => (
        <Text key={line} variant="label" className="text-amber-700">
          {line}
        </Text>
      ))}
    </>
  );
}

/**
 * Days that already have a change, or have been changed since the parent began: what stands, and the choice.
 * The days all hold the same, unless they are `mixed`.
 */
export function KeepOrReplace({ days, mixed, onAnswer }) {
  const { t } = useText();
  const { about } = useChangeWording();
  const [day] = days;
  const { conflict } = day.overwrite;
  const isChosen = (value) => days.every(({ overwrite }) => overwrite.answer === value);
  const replaces = atStakeOn(day).length > 0 && day.item.kind !== 'remove';
  const whoAndWhen = about(days);
  const titles = { keep: t('review.keep'), replace: t(replaces ? 'review.replace' : 'review.goAhead') };

  return (
    <Question
      urgent={conflict}
      settled={isChosen('keep')}
      title={t(conflict ? 'review.conflict' : 'review.alreadyChanged')}
    >
      <WhoAndWhen days={days}>{mixed ? <Replaced days={days} /> : <SavedOnDay day={day} />}</WhoAndWhen>
      <Wrap role="radiogroup" aria-label={whoAndWhen}>
        {Object.entries(titles).map(([value, title]) => (
          <Answer
            key={value}
            title={title}
            aria-label={`${title}: ${whoAndWhen}`}
            className="min-w-[45%] grow"
            checked={isChosen(value)}
            onPress={() => onAnswer('overwrite', days, value)}
          />
        ))}
      </Wrap>
    </Question>
  );
}
