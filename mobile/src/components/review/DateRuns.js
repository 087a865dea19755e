import { runsOfDays } from '@school-pickup/core/calendar/runs';
import { capitalised } from '@school-pickup/core/wording/index';
import { describeRun } from '@school-pickup/core/wording/runs';
import { useMemo, useState } from 'react';
import { Box, Icon, Text, Touchable } from '@/components/ui';
import { useText } from '@/hooks/useText';

const MOST_RUNS_LISTED = 6;

/** Several dates under one `title`, which opens to each of them in full. */
function FoldedDates({ title, dates, detailOn }) {
  const { wording } = useText();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-expanded={open}
        className="flex-row items-center gap-2 px-3 py-2"
        onPress={() => setOpen(!open)}
      >
        <Text variant="strong" className="flex-1">
          {title}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} ink="indigo-700" />
      </Touchable>
      {open &&
        dates.map((date) => {
          const detail = detailOn(date);
          return (
            <Box key={date} className="border-t border-gray-100 pl-6 pr-3 py-2">
              <Text className="text-gray-900">{capitalised(wording.date(date, 'full'))}</Text>
              {detail ? <Text variant="secondary">{detail}</Text> : null}
            </Box>
          );
        })}
    </>
  );
}

/** The dates of `days` as runs. Dates that are too scattered for a few runs fold into one line. */
export function DateRuns({ days, detailOf }) {
  const { t, wording } = useText();
  const runs = useMemo(() => runsOfDays(days), [days]);
  const dates = runs.flatMap((run) => run.dates);
  const [first, last] = [dates[0], dates.at(-1)].map((date) => wording.date(date, 'day'));
  const lines =
    runs.length > MOST_RUNS_LISTED
      ? [{ dates, title: t('review.scattered', { first, last, days: dates.length }) }]
      : runs.map((run) => ({ dates: run.dates, title: describeRun(wording, run, 'full') }));
  const detailOn = (date) => detailOf?.(days.find((day) => day.date === date));
  const loneDate = ({ title }) => (
    <Text key={title} variant="strong">
      {title}
    </Text>
  );

  if (lines.length === dates.length) return <Box className="gap-1">{lines.map(loneDate)}</Box>;
  return (
    <Box className="rounded-xl border border-gray-200 bg-white">
      {lines.map((line, index) => (
        <Box
          key={line.title}
          className={[index > 0 && 'border-t border-gray-200', line.dates.length === 1 && 'px-3 py-2']}
        >
          {line.dates.length > 1 ? <FoldedDates {...line} detailOn={detailOn} /> : loneDate(line)}
        </Box>
      ))}
    </Box>
  );
}
