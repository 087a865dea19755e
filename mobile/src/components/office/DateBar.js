import { isDate } from '@school-pickup/core/calendar/dates';
import { capitalised } from '@school-pickup/core/wording/index';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Badge, Box, Button, IconButton, Text, Wrap } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { officeChose } from '@/store/office/officeSlice';
import { momentAt } from './moment';

/** "Conferences · Dismissal at 12:00 PM". */
export function hoursLine({ t, wording }, { open, label, dismissalTime }) {
  const dismissal = dismissalTime && t('officeDay.dismissal', { time: wording.time(dismissalTime) });
  return [label, open ? dismissal : wording.t('plan.closed')].filter(Boolean).join(' · ');
}

function DateInput({ date, onChange }) {
  const { t } = useText();
  // While a year is being typed the value is no usable date, and must not be put back.
  const [typing, setTyping] = useState(null);
  return (
    <input
      type="date"
      aria-label={t('officeDay.date')}
      className="box-border min-h-12 rounded-xl border border-solid border-gray-300 bg-white px-3 text-[15px] text-gray-900"
      value={typing ?? date ?? ''}
      onBlur={() => setTyping(null)}
      onChange={({ target: { value } }) => {
        setTyping(isDate(value) ? null : value);
        if (isDate(value)) onChange(value);
      }}
    />
  );
}

/** The date that the day's `answer` is about, its hours, and the way to other dates. */
export function DateBar({ answer: { reply: list, checkedAt } }) {
  const text = useText();
  const { t, wording } = text;
  const dispatch = useDispatch();
  const date = useSelector((state) => state.office.date) ?? list?.date;
  const choose = (next) => dispatch(officeChose({ date: next }));
  const facts = list && [
    hoursLine(text, list),
    list.cutoffTime && t('officeDay.cutoff', { time: wording.time(list.cutoffTime) }),
    t('officeDay.checked', { moment: momentAt(wording, list, checkedAt) }),
  ];
  return (
    <Wrap className="gap-3">
      <Box className="min-h-12 min-w-60 flex-1">
        <Wrap>
          {date && (
            <Text variant="title" heading={2}>
              {capitalised(wording.date(date, 'full'))}
            </Text>
          )}
          {list && date === list.today && <Badge title={t('officeDay.today')} />}
          {list && date !== list.today && <Badge tone="warning" title={t('officeDay.notToday')} />}
        </Wrap>
        {facts && <Text variant="secondary">{facts.filter(Boolean).join(' · ')}</Text>}
      </Box>
      <Wrap>
        {list && date !== list.today && (
          <Button small variant="tinted" title={t('officeDay.today')} onPress={() => choose(list.today)} />
        )}
        <IconButton
          icon="chevron-back"
          label={t('officeDay.earlier')}
          onPress={() => list && choose(list.earlier)}
        />
        <DateInput date={date} onChange={choose} />
        <IconButton
          icon="chevron-forward"
          label={t('officeDay.later')}
          onPress={() => list && choose(list.later)}
        />
      </Wrap>
    </Wrap>
  );
}
