import { includesGrade } from '../calendar/hours.js';
import { checkOptionDeadline } from './deadline.js';
import { wordsOf } from './text.js';

export const OPTION_KINDS = ['bus', 'car', 'walk', 'other', 'absent'];

/**
 * Whether two labels name the same option. Adding words at the end is rewording, as in "Car line (front)".
 * Any other difference, and any different number, may be another bus.
 */
export function isSameOption(label, otherLabel) {
  if (label === otherLabel) return true;
  const [shorter, longer] = [wordsOf(label), wordsOf(otherLabel)].sort((a, b) => a.length - b.length);
  return longer.every((word, index) => (index < shorter.length ? word === shorter[index] : !/\d/.test(word)));
}

/** Why the school's `option` is not the one that a saved plan was made with, or null when it is. */
export function checkSavedOption(option, { optionId, optionLabel }) {
  if (!optionId) return { code: 'plan_missing' };
  if (!option) return { code: 'option_unknown' };
  return !optionLabel || isSameOption(optionLabel, option.label)
    ? null
    : { code: 'option_replaced', label: optionLabel };
}

/** Why an option cannot be had on an otherwise open day. A day with no `clock` has no deadline. */
export function checkOptionOffered(option, day) {
  const { child, hours } = day;
  if (option.grades && !includesGrade(option.grades, child.grade)) {
    return { code: 'option_not_for_grade', grades: option.grades };
  }
  if (option.weekdays && !option.weekdays.includes(hours.weekday)) {
    return { code: 'option_not_offered', weekdays: option.weekdays };
  }
  if (hours.cancelledOptions?.includes(option.id)) return { code: 'option_cancelled' };
  return checkOptionDeadline(option, day);
}

/** Whether the school's `option` is still the one that the parent chose. */
export function checkOptionSeen(option, { optionId, optionVersion }) {
  if (!optionId) return { code: 'option_required' };
  if (!option) return { code: 'option_unknown' };
  return optionVersion && option.version && optionVersion !== option.version
    ? { code: 'option_changed' }
    : null;
}

export const checkOption = (option, choice, day) =>
  checkOptionSeen(option, choice) ?? checkOptionOffered(option, day);
