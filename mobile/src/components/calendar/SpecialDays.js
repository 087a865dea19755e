import { hoursOn } from '@school-pickup/core/calendar/hours';
import { groupBy } from '@school-pickup/core/lists';
import { datesIn } from '@school-pickup/core/wording/formErrors';
import { capitalised } from '@school-pickup/core/wording/index';
import { Box, Card, Text } from '@/components/ui';
import { useText } from '@/hooks/useText';

/** The month's closures and altered hours. The grid alone cannot show a day on which only one school is closed. */
export function SpecialDays({ month, schools }) {
  const { t, wording } = useText();
  function describe(school, date) {
    const { open, label, dismissalTime } = hoursOn(school, date);
    if (!open) return wording.t(label ? 'plan.closedFor' : 'plan.closed', { label });
    const dismissal = dismissalTime && t('schoolInfo.dismissal', { time: wording.time(dismissalTime) });
    return [label, dismissal].filter(Boolean).join(' · ');
  }

  const days = schools
    .flatMap((school) =>
      (school.specialDays ?? [])
        .filter(({ date }) => date.startsWith(month.slice(0, 7)))
        .map(({ date }) => ({ date, school, text: describe(school, date) })),
    )
    .filter(({ text }) => text)
    .sort((a, b) => a.date.localeCompare(b.date));
  if (!days.length) return null;

  return (
    <Card>
      {[...groupBy(days, ({ school, text }) => JSON.stringify([school.id, text]))].map(([key, same]) => (
        <Box key={key}>
          <Text variant="strong">{capitalised(datesIn(wording, same))}</Text>
          <Text>{same[0].text}</Text>
          {schools.length > 1 && <Text variant="secondary">{same[0].school.name}</Text>}
        </Box>
      ))}
    </Card>
  );
}
