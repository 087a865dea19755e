import { closingText, lateClosingText } from '@school-pickup/core/summary/days';
import { Text } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { useZoneNote } from '@/hooks/useZoneNote';

/** When changes close for a child's `day`, or that they have. A day that is over or closed has no deadline. */
export function Deadline({ day }) {
  const { wording } = useText();
  const zone = useZoneNote()(day.school);
  const { hours, blocked } = day;
  if (!hours.open || blocked?.code === 'day_past') return null;
  const closing = blocked ? wording.problem(blocked) : closingText({ wording }, day);
  return (
    <Text variant="secondary" className="text-indigo-700">
      {[closing, lateClosingText({ wording }, day), zone].filter(Boolean).join(' · ')}
    </Text>
  );
}
