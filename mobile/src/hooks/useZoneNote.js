import { schoolClock } from '@school-pickup/core/calendar/clock';
import { useSelector } from 'react-redux';
import { selectMinute } from '@/store/selectors';
import { useText } from './useText';

/** `zoneNote(school)` is "New York time" when the school's clock is not the device's, and null otherwise. */
export function useZoneNote() {
  const { t } = useText();
  const now = useSelector(selectMinute);
  return (school) => {
    const clock = schoolClock(school, now);
    if (!clock || clock.offset === -new Date(now).getTimezoneOffset()) return null;
    return t('plan.zone', { zone: school.timezone.split('/').at(-1).replaceAll('_', ' ') });
  };
}
