import { toTime } from '@school-pickup/core/calendar/clock';
import { unique } from '@school-pickup/core/lists';
import { useState } from 'react';
import { ChipGroup, Dialog, Text } from '@/components/ui';
import { useText } from '@/hooks/useText';

const STEP_MINUTES = 5;
const EVERY_STEP = Array.from({ length: (24 * 60) / STEP_MINUTES }, (_, index) =>
  toTime(Math.floor((index * STEP_MINUTES) / 60), (index * STEP_MINUTES) % 60),
);

const hourOf = (time) => time.slice(0, 2);

/** An hour and then a minute, offering only times in `range`. Any other minute can be typed. */
export function TimePicker({ title, value, range, onPick, onCancel }) {
  const { t, wording } = useText();
  const inRange = EVERY_STEP.filter((time) => !range || (time >= range.from && time <= range.to));
  const times = unique([...(inRange.length ? inRange : [range.from]), ...(value ? [value] : [])]).sort();
  const [time, setTime] = useState(value);
  const firstIn = (hour) => times.find((candidate) => hourOf(candidate) === hour);
  const hourTitle = (hour) => (wording.hour12 ? wording.time(`${hour}:00`).replace(':00', '') : hour);

  return (
    <Dialog
      title={title}
      confirmTitle={time ? t('field.use', { value: wording.time(time) }) : t('common.done')}
      disabled={!time}
      onConfirm={() => onPick(time)}
      onCancel={onCancel}
    >
      <Text variant="label">{t('field.hour')}</Text>
      <ChipGroup
        label={t('field.hour')}
        choices={unique(times.map(hourOf)).map((hour) => ({ value: hour, title: hourTitle(hour) }))}
        value={time && hourOf(time)}
        onChange={(hour) => setTime(firstIn(hour))}
      />
      {time ? (
        <>
          <Text variant="label">{t('field.minute')}</Text>
          <ChipGroup
            label={t('field.minute')}
            choices={times
              .filter((candidate) => hourOf(candidate) === hourOf(time))
              .map((candidate) => ({ value: candidate, title: candidate.slice(2) }))}
            value={time}
            onChange={setTime}
          />
        </>
      ) : null}
    </Dialog>
  );
}
