import { randomUUID } from 'node:crypto';

/** A Tuesday. The test clock starts at 09:00 that day at Maple, and 08:00 at Lakeside. */
export const TODAY = '2027-03-09';
export const TOMORROW = '2027-03-10';

export const [PARENT, COPARENT, NEIGHBOUR] = ['parent', 'coparent', 'neighbour'].map(
  (name) => `${name}@example.org`,
);

const itemOf = (defaults) => (fields) => ({
  key: randomUUID(),
  childId: 'c1',
  date: TODAY,
  ...defaults,
  ...fields,
});

export const dismissal = itemOf({ kind: 'dismissal', optionId: 'o2' });
export const late = itemOf({ kind: 'late', arriveTime: '10:00', reason: 'Dentist' });
export const leaveReturn = itemOf({ kind: 'leaveReturn', leaveTime: '11:00', returnTime: '12:30' });
export const restore = itemOf({ kind: 'restore' });
export const remove = itemOf({ kind: 'remove' });

export const submit = async (call, ...items) => (await call('submitChanges', { items })).results;

/** 'confirmed', 'unknown' or the failure's code, for each item. */
export const verdicts = async (call, ...items) =>
  (await submit(call, ...items)).map(({ status, code }) => code ?? status);

export const planOf = async (call, childId = 'c1', date = TODAY) =>
  (await call('plans', { from: date, to: date })).plans.find((plan) => plan.childId === childId);

/** "401 session_expired", to compare a refusal in one line. */
export const refusalOf = ({ status, data }) => `${status} ${data.code}`;

/** An input for every call that the example file's parent could send. */
export const validInputs = () => ({
  signIn: { email: PARENT, password: 'example-parent-1' },
  signOut: undefined,
  changePassword: { currentPassword: 'example-parent-1', newPassword: 'example-parent-1' },
  forgotPassword: { email: PARENT },
  resetPassword: { code: 'abcd-efgh-jkmn-pqrs-tuvw', newPassword: 'a new password' },
  snapshot: { from: TODAY, to: TOMORROW, revision: 'older' },
  family: undefined,
  plans: { from: TODAY, to: TOMORROW },
  submitChanges: {
    items: [dismissal({ earlyTime: '14:30', carNumber: 'AB12', note: 'Uncle' }), late(), leaveReturn()],
  },
  lookUpChanges: { keys: 'a,b' },
  previewChanges: { items: [dismissal({ earlyTime: '2:30' })], language: 'en', hour12: true },
  summary: { language: 'en', hour12: 'true', rollover: '17:00', timezone: 'America/New_York' },
  requests: undefined,
  removeRequest: { id: 'r1' },
  routines: undefined,
  saveRoutines: {
    routines: [{ childId: 'c1', weekday: 1, optionId: 'o2', earlyTime: '14:30', carNumber: 'AB12' }],
  },
  confirmRoutines: { childId: 'c1', weekdays: [1] },
  screenings: undefined,
  submitScreening: { childId: 'c3', date: TODAY, answers: { q1: false, q2: true } },
  preferences: undefined,
  savePreferences: { emailConfirmations: false },
});
