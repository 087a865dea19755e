// The office's form for one date's hours, as data.
import { readTypedTime } from '../rules/typedTime.js';
import { readName } from '../rules/text.js';
import { isSameOption } from '../rules/option.js';

export const HOUR_FIELDS = ['startTime', 'dismissalTime', 'cutoffTime'];

// The day's hours are what is being typed, so "12:30" or "9" is read as the one that falls in daylight.
const DAYLIGHT = [{ startTime: '06:00', dismissalTime: '18:00' }];

/** The form for a day's `list`, filled with what the office has already `entered` for it. */
export const hoursForm = (wording, list, entered = {}) => ({
  closed: Boolean(entered.closed),
  label: entered.label ?? '',
  ...Object.fromEntries(HOUR_FIELDS.map((name) => [name, entered[name] ? wording.time(entered[name]) : ''])),
  cancelledOptions: list.options
    .filter(
      (option) =>
        option.cancelled && entered.cancelled?.some(({ label }) => isSameOption(label, option.label)),
    )
    .map(({ id }) => id),
});

/** Each typed field as `{value}` or `{problem}`, and the `entry` to send, which is null while any has a problem. */
export function readHoursForm({ closed, cancelledOptions, ...typed }) {
  const fields = {
    label: readName(typed.label),
    ...Object.fromEntries(
      closed ? [] : HOUR_FIELDS.map((name) => [name, readTypedTime(typed[name], DAYLIGHT)]),
    ),
  };
  if (Object.values(fields).some(({ problem }) => problem)) return { fields, entry: null };
  const values = Object.entries(fields).flatMap(([name, { value }]) => (value ? [[name, value]] : []));
  const cancelled = cancelledOptions.length > 0 && { cancelledOptions };
  return { fields, entry: { ...Object.fromEntries(values), ...(closed ? { closed } : cancelled) } };
}
