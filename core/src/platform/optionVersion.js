import { fingerprint } from '../fingerprint.js';
import { fieldsOf } from '../rules/fields.js';

/**
 * Changes whenever the school alters what a parent saw when choosing this option. Devices store versions in
 * drafts and presets, so an option that the school has not touched must keep its version in every release.
 */
export function optionVersion(option) {
  const { label, kind, hint, weekdays, cutoffTime, time } = option;
  const { earlyTime = null, carNumber = null, note } = fieldsOf('dismissal', option);
  return fingerprint(
    [label, kind, hint, { earlyTime, carNumber, note }, weekdays, cutoffTime].concat(time ?? []),
  );
}
