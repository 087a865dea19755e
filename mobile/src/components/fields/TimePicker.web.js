import { toTime } from '@school-pickup/core/calendar/clock';
import { unique } from '@school-pickup/core/lists';
import { useState } from 'react';
import { Dialog, Text } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { Tile, Tiles } from './Tile';
import { hourTitle } from './hourTitle';

const STEP_MINUTES = 5;
const EVERY_STEP = Array.from({ length: (24 * 60) / STEP_MINUTES }, (_, index) =>
  toTime(Math.floor((index * STEP_MINUTES) / 60), (index * STEP_MINUTES) % 60),
);

const hourOf = (time) => time.slice(0, 2);
const minuteOf = (time) => time.slice(2);

function Choices({ label, choices, onChoose }) {
  return (
    <>
      <Text variant="label">{label}</Text>
      <Tiles role="radiogroup" aria-label={label}>
        {choices.map(({ time, ...tile }) => (
          <Tile
            key={tile.title}
            role="radio"
            className="min-w-[25%] grow-0"
            faceClassName="px-0.5"
            onPress={() => onChoose(time)}
            {...tile}
          />
        ))}
      </Tiles>
    </>
  );
}

/**
 * An hour and a minute, offering only times in `range`; any other minute can be typed. Minutes that do not fit
 * are disabled and never removed, so that nothing moves under a finger.
 */
export function TimePicker({ title, value, range, onPick, onCancel }) {
  const { t, wording } = useText();
  const inRange = EVERY_STEP.filter((step) => !range || (step >= range.from && step <= range.to));
  const times = unique([...(inRange.length ? inRange : [range.from]), ...(value ? [value] : [])]).sort();
  const [time, setTime] = useState(value ?? (times.includes('12:00') ? '12:00' : times[0]));

  const hours = unique(times.map(hourOf)).map((hour) => ({
    title: hourTitle(wording, hour),
    checked: hour === hourOf(time),
    time: times.includes(hour + minuteOf(time))
      ? hour + minuteOf(time)
      : times.find((other) => hourOf(other) === hour),
  }));
  const minutes = unique([...EVERY_STEP, ...times].map(minuteOf))
    .sort()
    .map((minute) => ({
      title: minute,
      checked: minute === minuteOf(time),
      time: hourOf(time) + minute,
      disabled: !times.includes(hourOf(time) + minute),
    }));

  return (
    <Dialog
      title={title}
      confirmTitle={t('field.use', { value: wording.time(time) })}
      onConfirm={() => onPick(time)}
      onCancel={onCancel}
    >
      <Choices label={t('field.hour')} choices={hours} onChoose={setTime} />
      <Choices label={t('field.minute')} choices={minutes} onChoose={setTime} />
    </Dialog>
  );
}
