import { addDays, mondayOf, monthStart } from '@school-pickup/core/calendar/dates';
import { hoursOn } from '@school-pickup/core/calendar/hours';
import { chosenChildren, toggleDate } from '@school-pickup/core/editor/form';
import { openDaysOf, daysOf } from '@school-pickup/core/editor/days';
import { schoolOf } from '@school-pickup/core/family';
import { unique } from '@school-pickup/core/lists';
import { capitalised } from '@school-pickup/core/wording/index';
import { useCallback, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { DayGrid } from '@/components/calendar/DayGrid';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import { PeriodBar, spanTitle } from '@/components/calendar/PeriodBar';
import { Box, Card, FieldLine, IconButton } from '@/components/ui';
import { useEdit } from '@/hooks/useEditorForm';
import { useReveal } from '@/hooks/useReveal';
import { useText } from '@/hooks/useText';
import { useUnfolded } from '@/hooks/useUnfolded';
import { selectShownDate, selectToday } from '@/store/selectors';
import { useCheck } from './FormField';

const MONTHS_AHEAD = 11;

/** A week of dates to tick, or a month on request and when unfolded. */
export function DatePicker({ form, source }) {
  const { family } = source;
  const { t, wording } = useText();
  const edit = useEdit();
  const today = useSelector(selectToday);
  const home = useSelector(selectShownDate);
  const unfolded = useUnfolded();
  const [viewed, setViewed] = useState(form.dates[0] ?? home);
  const [expanded, setExpanded] = useState(false);
  const ref = useRef(null);
  const { checked, focusRequest } = useCheck('dates');
  useReveal(ref, { focusRequest });

  const toggle = useCallback(
    (date) =>
      edit((current) => {
        // Dates that take no change give way to the first one that does.
        const days = daysOf(current, source);
        const allBlocked = days.length > 0 && !openDaysOf(days).length && !current.dates.includes(date);
        return toggleDate(allBlocked ? { ...current, dates: [] } : current, date);
      }),
    [edit, source],
  );

  const chosen = unique(chosenChildren(form, family).map((child) => schoolOf(family, child)));
  const schools = chosen.length ? chosen : family.schools;
  const isDisabled = (date) =>
    !form.dates.includes(date) && (date < today || !schools.some((school) => hoursOn(school, date).open));
  const grid = { schools, selected: form.dates, isDisabled, role: 'checkbox', onPress: toggle };

  const byMonth = unfolded || expanded;
  const startOf = (offset) => (byMonth ? monthStart(viewed, offset) : addDays(mondayOf(viewed), 7 * offset));
  const first = startOf(0);
  const missing = !form.dates.length && wording.problem({ code: 'dates_required' });
  const chosenDates = form.dates.map((date) => wording.date(date, 'day')).join(', ');

  return (
    <Card ref={ref} role="group" aria-label={t('editor.dates')} className="gap-1 p-2">
      <PeriodBar
        title={
          byMonth ? capitalised(wording.date(first, 'month')) : spanTitle(wording, first, addDays(first, 4))
        }
        onEarlier={first > today ? () => setViewed(startOf(-1)) : null}
        onLater={startOf(1) < monthStart(today, MONTHS_AHEAD) ? () => setViewed(startOf(1)) : null}
      >
        {!unfolded && (
          <IconButton
            icon={expanded ? 'chevron-up' : 'calendar-outline'}
            label={t(expanded ? 'editor.showWeek' : 'editor.showMonth')}
            onPress={() => setExpanded(!expanded)}
          />
        )}
      </PeriodBar>
      {byMonth ? <MonthGrid month={first} {...grid} /> : <DayGrid first={first} weeks={1} {...grid} />}
      {(missing || form.dates.length > 1) && (
        <Box className="px-2 py-1">
          <FieldLine
            error={checked && missing}
            hint={missing || t('editor.datesChosen', { count: form.dates.length, dates: chosenDates })}
          />
        </Box>
      )}
    </Card>
  );
}
