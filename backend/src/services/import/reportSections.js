const WEEKDAY_NAMES = [null, 'Mon', 'Tue', 'Wed', 'Thu', 'Fri'];
const MOST_DATES = 5;

const child = ({ name, childId }) => `${name} (${childId})`;
const orNone = (value) => value ?? 'none';
const onDays = (weekdays) =>
  weekdays.length === 5 ? '' : ` on ${weekdays.map((day) => WEEKDAY_NAMES[day]).join(', ')}`;
const dates = (all) =>
  all.slice(0, MOST_DATES).join(', ') +
  (all.length > MOST_DATES ? ` and ${all.length - MOST_DATES} more` : '');
const setAside = ({ savedDates }) =>
  savedDates.length ? `; what is saved for ${dates(savedDates)} is set aside` : '';
const access = (entry) => `${entry.email} to ${child(entry)}`;
const office = ({ email, schoolId }) => `${email} at ${schoolId}`;

// Each list of a report's changes: its title, and the line for one entry.
const SECTIONS = {
  schoolsAdded: ['New schools', ({ name, schoolId }) => `${name} (${schoolId})`],
  schoolsEdited: ['Changed schools', ({ name, fields }) => `${name}: ${fields.join(', ')}`],
  joined: ['Joining', (entry) => [child(entry), ...entry.guardians].join(', ')],
  withdrawn: [
    'Leaving',
    (entry) =>
      child(entry) + (entry.idGoesTo ? `, whose id goes to ${entry.idGoesTo}` : '') + setAside(entry),
  ],
  moved: ['Moving school', (entry) => `${child(entry)}: ${entry.was} → ${entry.schoolId}${setAside(entry)}`],
  renumbered: ['New ids', ({ name, was, childId }) => `${name}: ${was} → ${childId}`],
  edited: [
    'Changed details',
    (entry) =>
      `${child(entry)}: ${entry.fields.map(({ field, was, now }) => `${field} ${orNone(was)} → ${orNone(now)}`).join(', ')}`,
  ],
  routines: [
    'Changed routines',
    (entry) => `${child(entry)}: ${orNone(entry.was)} → ${orNone(entry.now)}${onDays(entry.weekdays)}`,
  ],
  accessGained: ['Gaining access', access],
  accessLost: ['Losing access', access],
  accessWithheld: ['No access, because the office removed it', access],
  officeGained: ["Gaining the office's page", office],
  officeLost: ["Losing the office's page", office],
  emailsCorrected: ['Corrected emails', ({ was, email }) => `${was} → ${email}`],
  needPassword: [
    "Needing an invitation, since the file's password was used and replaced",
    ({ email }) => email,
  ],
  closed: ['Closed accounts', ({ email }) => email],
  misfits: [
    'Plans that do not fit',
    (entry) =>
      `${[child(entry), entry.plan].filter(Boolean).join(', ')}, ${dates(entry.dates)}: ${entry.message}`,
  ],
  noPlan: ['No plan', (entry) => child(entry) + onDays(entry.weekdays)],
  noGuardian: ["No guardian's email", child],
  notes: ['Notes', String],
};

/** A report's `changes` in English: `{name, title, lines}` for each list that is not empty. */
export const reportSections = (changes) =>
  Object.entries(SECTIONS)
    .map(([name, [title, line]]) => ({ name, title, lines: changes[name].map(line) }))
    .filter(({ lines }) => lines.length);
