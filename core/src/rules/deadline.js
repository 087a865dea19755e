/** Why `day` takes no change on the school's `clock`, or null while it does. */
export function checkDeadline(day, clock, option) {
  if (!day.open) return { code: 'no_school' };
  if (!clock) return { code: 'zone_unreadable' };
  if (day.date > clock.date) return null;
  if (day.date < clock.date) return { code: 'day_past' };
  if (day.cutoffTime && clock.time >= day.cutoffTime)
    return { code: 'deadline_passed', limit: day.cutoffTime };
  if (option?.cutoffTime && clock.time >= option.cutoffTime) {
    return { code: 'option_deadline_passed', limit: option.cutoffTime };
  }
  return null;
}
