import { SCHOOL_WEEKDAYS } from '@school-pickup/core/calendar/dates';
import { changeRepeat, repeatEnds } from '@school-pickup/core/editor/repeat';
import { toggled } from '@school-pickup/core/lists';
import { capitalised } from '@school-pickup/core/wording/index';
import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import { Tile, Tiles } from '@/components/fields/Tile';
import { Box, Button, Card, FieldLine, Icon, Row, SwitchRow, Text } from '@/components/ui';
import { useChoose } from '@/hooks/useChoose';
import { useText } from '@/hooks/useText';
import { selectToday } from '@/store/selectors';
import { DateCalendar } from './DateCalendar';

function Weekdays({ weekdays, onChange }) {
  const { t, wording } = useText();
  return (
    <Tiles role="group" aria-label={t('repeat.weekdays')}>
      <Tile
        role="checkbox"
        title={t('repeat.everyDay')}
        checked={!weekdays.length}
        className="w-full"
        onPress={() => onChange([])}
      />
      {SCHOOL_WEEKDAYS.map((weekday) => (
        <Tile
          key={weekday}
          role="checkbox"
          title={capitalised(wording.weekday(weekday, 'weekdayShort'))}
          aria-label={capitalised(wording.t(`run.weekdays.${weekday}`))}
          checked={weekdays.includes(weekday)}
          faceClassName="px-1"
          onPress={() => onChange(toggled(weekdays, weekday).sort())}
        />
      ))}
    </Tiles>
  );
}

/** The first or last date of the repeat, as a button that opens a calendar. */
function Bound({ name, date, open, onPress }) {
  const { t, wording } = useText();
  const shown = date ? capitalised(wording.date(date, 'short')) : t('repeat.chooseDate');
  return (
    <Tile
      aria-label={`${t(`repeat.${name}`)}: ${shown}`}
      aria-expanded={open}
      checked={open}
      className="min-w-[50%]"
      faceClassName="items-stretch px-2.5 py-1.5"
      onPress={onPress}
    >
      <Row className="justify-between">
        <Text variant="caption">{t(`repeat.${name}`)}</Text>
        <Icon name="calendar-outline" size={16} ink="indigo-700" />
      </Row>
      <Text variant="label" className={date ? 'text-gray-900' : 'text-indigo-700'}>
        {shown}
      </Text>
    </Tile>
  );
}

/** A repeat's pattern and its first and last dates. Each tap ticks the dates at once. */
export function RepeatPanel({ family, childIds, repeat, checked, onStop }) {
  const { t, wording } = useText();
  const choose = useChoose();
  const today = useSelector(selectToday);
  const [picking, setPicking] = useState(null);
  const change = (values) => choose(changeRepeat, values);
  const pick = useCallback(
    (date) => {
      choose(changeRepeat, { [picking]: date });
      setPicking(picking === 'from' ? 'until' : null);
    },
    [choose, picking],
  );
  const unfinished = !repeat.until && wording.problem({ code: 'repeat_unfinished' });

  return (
    <Card className="gap-2 p-3 pb-1">
      <Weekdays weekdays={repeat.weekdays} onChange={(weekdays) => change({ weekdays })} />
      <SwitchRow
        title={t('repeat.alternate')}
        value={repeat.alternate}
        onChange={(alternate) => change({ alternate })}
      />
      <Tiles>
        {['from', 'until'].map((name) => (
          <Bound
            key={name}
            name={name}
            date={repeat[name]}
            open={picking === name}
            onPress={() => setPicking(picking === name ? null : name)}
          />
        ))}
      </Tiles>
      {picking && (
        <Box className="-mx-1.5">
          <Text variant="label" aria-live="polite" className="text-center text-indigo-700">
            {t(`repeat.pick.${picking}`)}
          </Text>
          <DateCalendar
            start={repeat[picking] ?? repeat.from}
            min={picking === 'until' ? repeat.from : today}
            selected={[repeat.from, repeat.until]}
            childIds={childIds}
            onPress={pick}
          />
        </Box>
      )}
      <Tiles role="radiogroup" aria-label={t('repeat.length')}>
        {repeatEnds({ childIds, repeat }, family, today).map(({ weeks, until }) => (
          <Tile
            key={weeks ?? 'year'}
            role="radio"
            title={weeks ? t('repeat.weeks', { count: weeks }) : t('repeat.endOfYear')}
            checked={until === repeat.until}
            onPress={() => {
              change({ until });
              setPicking(null);
            }}
          />
        ))}
      </Tiles>
      <FieldLine error={checked && unfinished} hint={unfinished} />
      <Button small variant="ghost" title={t('repeat.stop')} onPress={onStop} />
    </Card>
  );
}
