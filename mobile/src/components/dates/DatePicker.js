import { datesToOffer, tickDate } from '@school-pickup/core/editor/days';
import { startRepeat, stopRepeat } from '@school-pickup/core/editor/repeat';
import { memo, useCallback, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { DayCell, useDateFacts } from '@/components/calendar/DayCell';
import { useCheck } from '@/components/editor/FormField';
import { Tile, Tiles } from '@/components/fields/Tile';
import { Box, Card, FieldLine, Icon, Text } from '@/components/ui';
import { useChoose } from '@/hooks/useChoose';
import { useReveal } from '@/hooks/useReveal';
import { useText } from '@/hooks/useText';
import { useUnfolded } from '@/hooks/useUnfolded';
import { selectShownDate } from '@/store/selectors';
import { DateCalendar } from './DateCalendar';
import { RepeatPanel } from './RepeatPanel';
import { TickedDates } from './TickedDates';

function PanelButton({ icon, title, open, ...props }) {
  return (
    <Tile
      aria-expanded={open}
      faceClassName={['border-transparent', open ? 'bg-indigo-600' : 'bg-indigo-100']}
      {...props}
    >
      <Icon name={icon} size={19} ink={open ? 'white' : 'indigo-700'} />
      <Text variant="caption" className={open ? 'text-white' : 'text-indigo-700'}>
        {title}
      </Text>
    </Tile>
  );
}

/** The next few school days to tick, with a calendar and a repeat on request. Unfolded, the calendar is open. */
export const DatePicker = memo(function DatePicker({ family, childIds, dates, repeat, days }) {
  const { t, wording } = useText();
  const choose = useChoose();
  const home = useSelector(selectShownDate);
  const factsOn = useDateFacts(childIds);
  const unfolded = useUnfolded();
  const [firstDate] = useState(dates[0]);
  const [panel, setPanel] = useState(repeat && 'repeat');
  const ref = useRef(null);
  const { checked, focusRequest } = useCheck('dates');
  useReveal(ref, { focusRequest });
  const tick = useCallback((date) => choose(tickDate, date), [choose]);

  function toggle(name) {
    const next = panel === name ? null : name;
    if (next === 'repeat' && !repeat) choose(startRepeat, home);
    if (next !== 'repeat' && repeat && !repeat.until) choose(stopRepeat);
    setPanel(next);
  }

  function dropRepeat() {
    choose(stopRepeat);
    setPanel(null);
  }

  const repeating = panel === 'repeat' && Boolean(repeat);
  const calendar = panel === 'calendar' || (unfolded && !repeating);
  const missing = !dates.length && wording.problem({ code: 'dates_required' });
  return (
    <Box ref={ref} role="group" aria-label={t('editor.dates')} className="gap-2">
      <Tiles>
        {calendar || repeating ? (
          <Box className="min-w-40 max-w-full grow-[4] justify-center px-1.5">
            <Text variant="section">{t(repeating ? 'dates.repeatTitle' : 'editor.dates')}</Text>
          </Box>
        ) : (
          datesToOffer({ family, childIds, home, firstDate }).map((date) => (
            <DayCell
              key={date}
              named
              role="checkbox"
              selected={dates.includes(date)}
              onPress={tick}
              {...factsOn(date)}
            />
          ))
        )}
        <Box className="grow-[2] flex-row">
          {!unfolded && (
            <PanelButton
              icon="calendar-outline"
              title={t('dates.more')}
              aria-label={t('dates.moreDates')}
              open={calendar}
              onPress={() => toggle('calendar')}
            />
          )}
          <PanelButton
            icon="repeat"
            title={t('dates.repeat')}
            open={repeating}
            onPress={() => toggle('repeat')}
          />
        </Box>
      </Tiles>
      {calendar && (
        <Card className="gap-0 p-1.5">
          <DateCalendar
            role="checkbox"
            start={dates[0] ?? home}
            selected={dates}
            {...{ childIds }}
            onPress={tick}
          />
        </Card>
      )}
      {repeating && <RepeatPanel {...{ family, childIds, repeat, checked }} onStop={dropRepeat} />}
      <FieldLine error={checked && missing} hint={missing} />
      <TickedDates {...{ family, childIds, dates, repeat, days, firstDate }} />
    </Box>
  );
});
