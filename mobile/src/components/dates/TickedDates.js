import { runsOf, runsOfDays } from '@school-pickup/core/calendar/runs';
import { toggleDate } from '@school-pickup/core/editor/form';
import { skipsOf } from '@school-pickup/core/editor/repeat';
import { capitalised } from '@school-pickup/core/wording/index';
import { describeRun } from '@school-pickup/core/wording/runs';
import { useState } from 'react';
import { Box, Button, Row, Text } from '@/components/ui';
import { useChoose } from '@/hooks/useChoose';
import { useText } from '@/hooks/useText';

const MOST_SKIPS_AT_FIRST = 3;

function Skipped({ skips }) {
  const { t, wording } = useText();
  const [whole, setWhole] = useState(false);
  const lineOf = ({ dates, children, reason, label }) => {
    const when = runsOf(dates).map((run) => describeRun(wording, run, 'short'));
    const why =
      reason === 'closed'
        ? wording.t(label ? 'plan.closedFor' : 'plan.closed', { label })
        : t(`repeat.why.${reason}`);
    return [when.join('; '), wording.list(children.map(({ name }) => name)), why].filter(Boolean).join(' · ');
  };
  const shown = whole ? skips : skips.slice(0, MOST_SKIPS_AT_FIRST);
  return (
    <Box className="gap-1 py-2">
      <Text variant="caption">{t('repeat.skipped')}</Text>
      <Text variant="secondary">{shown.map(lineOf).join('\n')}</Text>
      {shown.length < skips.length && (
        <Button
          small
          variant="ghost"
          title={t('common.showMore', { count: skips.length - shown.length })}
          onPress={() => setWhole(true)}
        />
      )}
    </Box>
  );
}

/**
 * Says in words that several dates are ticked, and which a repeat skipped. A parent who ticks a second date may
 * have meant it in place of `firstDate`, which the editor opened on, so that is offered.
 */
export function TickedDates({ family, childIds, dates, repeat, days, firstDate }) {
  const { t, wording } = useText();
  const choose = useChoose();
  const skips = skipsOf({ childIds, repeat }, family);
  if (dates.length < 2 && !skips.length) return null;

  const pair = dates.length === 2;
  const second = pair && !repeat && dates.includes(firstDate) && dates.find((date) => date !== firstDate);
  const runs = (days.length ? runsOfDays(days) : runsOf(dates)).map((run) =>
    describeRun(wording, run, 'short'),
  );
  return (
    <Box className="rounded-xl border border-indigo-200 bg-indigo-50 py-1 pl-3 pr-1">
      <Row className="flex-wrap gap-x-2 gap-y-0">
        <Box className="min-w-32 flex-1 py-1">
          <Text variant="label" aria-live="polite" className="font-bold text-indigo-700">
            {t('dates.ticked', { count: dates.length })}
          </Text>
          {runs.length > 0 && (
            <Text variant="secondary" className="text-indigo-700">
              {pair
                ? capitalised(wording.list(dates.map((date) => wording.date(date, 'short'))))
                : runs.join(' · ')}
            </Text>
          )}
        </Box>
        {second ? (
          <Button
            small
            variant="outline"
            title={t('dates.only', { date: wording.date(second, 'day') })}
            onPress={() => choose(toggleDate, firstDate)}
          />
        ) : null}
      </Row>
      {skips.length > 0 && <Skipped skips={skips} />}
    </Box>
  );
}
