import { datesFrom, daysBetween, monthStart, weekdayOf } from '@school-pickup/core/calendar/dates';
import { hoursOn } from '@school-pickup/core/calendar/hours';
import { runsOf } from '@school-pickup/core/calendar/runs';
import { groupBy, unique } from '@school-pickup/core/lists';
import { describePlan } from '@school-pickup/core/wording/describe';
import { namesIn } from '@school-pickup/core/wording/formErrors';
import { describeRun } from '@school-pickup/core/wording/runs';
import { useSelector } from 'react-redux';
import { Box, Card, Text } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { selectFamily } from '@/store/selectors';
import { spanTitle } from './PeriodBar';

function describeHours(wording, hours) {
  if (!hours.open) return weekdayOf(hours.date) <= 5 && describePlan(wording, { hours }).title;
  return hours.unusual ? wording.hours(hours) : hours.label;
}

/** What is special about `dates` for one school's `children`. Dates in a row that read the same make one line. */
function linesAt(wording, school, children, dates) {
  const days = dates
    .flatMap((date) => children.map((child) => ({ date, child, hours: hoursOn(school, date, child) })))
    .filter(({ hours }) => hours.special && describeHours(wording, hours));
  return [...groupBy(days, ({ hours }) => describeHours(wording, hours))].flatMap(([text, same]) => {
    const names = unique(same.map(({ child }) => child)).length < children.length && namesIn(wording, same);
    return runsOf(same.map(({ date }) => date)).map((run) => ({ run, text, names, school }));
  });
}

/** The month's closures and altered hours. The grid alone cannot show a day on which only one school is closed. */
export function SpecialDays({ month }) {
  const { wording } = useText();
  const { schools, children } = useSelector(selectFamily);
  const dates = datesFrom(month, daysBetween(month, monthStart(month, 1)));
  const lines = schools
    .flatMap((school) =>
      linesAt(
        wording,
        school,
        children.filter(({ schoolId }) => schoolId === school.id),
        dates,
      ),
    )
    .sort((a, b) => a.run.dates[0].localeCompare(b.run.dates[0]));
  if (!lines.length) return null;

  const isSpan = (run) => run.dates.length > 1 && !run.weekdays && !run.alternate;
  return (
    <Card className="gap-2 p-3">
      {lines.map(({ run, text, names, school }, index) => {
        const whose = names || (schools.length > 1 && school.name);
        return (
          <Box key={index}>
            <Text variant="label">
              {isSpan(run) ? spanTitle(wording, run.dates[0], run.dates.at(-1)) : describeRun(wording, run)}
            </Text>
            <Text variant="secondary">{whose ? `${text} · ${whose}` : text}</Text>
          </Box>
        );
      })}
    </Card>
  );
}
