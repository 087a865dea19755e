// The day's changes, mailed to a school's office when parents can make no more.
import { latest, schoolClock, toMinutes } from '@school-pickup/core/calendar/clock';
import { dayList } from '@school-pickup/core/office/dayList';
import { byName, changeLine, inFilingOrder, sectionsOf } from '@school-pickup/core/office/sections';
import { listText } from '@school-pickup/core/office/texts';
import { createContext } from '@school-pickup/core/platform/context';
import { wordingFor } from '@school-pickup/core/wording/index';
import { createOfficeTable } from '../../db/office.js';
import { createOutboxTable } from '../../db/outbox.js';
import { createRosterTable } from '../../db/roster.js';
import { createSqliteStore } from '../../db/store.js';
import { hoursOfEachGrade } from './day.js';

// A server that was off at the cutoff still sends the list, until it can be of no more use.
const MINUTES_AFTER_DISMISSAL = 60;

/** Today's last cutoff that has passed, as "YYYY-MM-DD HH:mm". A grade that leaves early can have its own. */
function passedCutoff(school, now) {
  const clock = schoolClock(school, now);
  if (!clock) return '';
  const isCurrent = ({ open, cutoffTime, dismissalTime }) =>
    open &&
    cutoffTime <= clock.time &&
    toMinutes(clock.time) < toMinutes(dismissalTime ?? cutoffTime) + MINUTES_AFTER_DISMISSAL;
  const passed = hoursOfEachGrade(school, clock.date).filter(isCurrent);
  return passed.length ? `${clock.date} ${latest(passed.map(({ cutoffTime }) => cutoffTime))}` : '';
}

function paragraphsOf(wording, list) {
  const { attention, pending, changes, visits } = sectionsOf(list);
  const withAlerts = attention.filter(({ alerts }) => alerts.length);
  // Nobody's health goes into mail, so screenings are only counted.
  const notCleared = attention.filter(({ screening }) => screening === 'notCleared').length;
  const who = ({ name, homeroom }) => (homeroom ? `${name} (${homeroom})` : name);
  const part = (title, lines) =>
    lines.length ? [[`${listText(wording, title)} (${lines.length})`, ...lines]] : [];
  const byHomeroom = (a, b) => inFilingOrder(a.homeroom ?? '', b.homeroom ?? '') || byName(a, b);
  const change = (entry) => [changeLine(entry), entry.text.author].filter(Boolean).join(' · ');
  return [
    ...part(
      'attention',
      withAlerts.map((entry) => `- ${who(entry)}: ${entry.text.alerts.join(' ')}`),
    ),
    ...part(
      'changes',
      changes.sort(byHomeroom).map((entry) => `- ${who(entry)}: ${change(entry)}`),
    ),
    ...(changes.length ? [] : [listText(wording, 'noChanges')]),
    ...part(
      'byTime',
      visits.map(({ time, entry, line }) => `- ${wording.time(time)}, ${who(entry)}: ${line}`),
    ),
    ...(notCleared || pending.length
      ? [listText(wording, 'screenings', { notCleared, pending: pending.length })]
      : []),
  ];
}

/** `queueDue(now)` puts each cutoff's mail in the outbox once, and `letterFor(queued, now)` writes its text. */
export function createCutoffMail({ db, write }) {
  const [store, roster] = [createSqliteStore(db), createRosterTable(db)];
  const [table, outbox] = [createOfficeTable(db), createOutboxTable(db)];
  let checkedMinute;

  function queue(school, now) {
    const cutoff = passedCutoff(school, now);
    table.putMailedCutoff(school.id, cutoff);
    const list = { schoolId: school.id, date: cutoff.slice(0, 10) };
    // The letter is marked as gathered, so that it never waits behind the account's other mail.
    for (const accountId of table.staffIdsAt(school.id))
      outbox.add({ accountId, list, gathered: true, queuedAt: now, tries: 0 }, now);
  }

  return {
    async queueDue(now) {
      const minute = Math.floor(now / 60_000);
      if (minute === checkedMinute) return;
      checkedMinute = minute;
      const due = () =>
        roster.schools().filter((school) => passedCutoff(school, now) > table.lastMailedCutoff(school.id));
      if (due().length) await write(() => due().forEach((school) => queue(school, now)));
    },
    /** Null once the day is over, or the reader has left the office. */
    letterFor: db.transaction(({ accountId, list: { schoolId, date } }, now) => {
      const context = createContext({ store, accountId, now, office: true });
      const school = store.school(schoolId);
      const clock = schoolClock(school, now);
      if (clock.date !== date || !table.staffIdsAt(schoolId).includes(accountId)) return null;
      const wording = wordingFor(context.account.language);
      const list = dayList(context, { school, children: roster.childrenAt(schoolId), date, wording });
      return {
        to: context.account.email,
        subject: listText(wording, 'subject', { school: school.name, date: wording.date(date) }),
        paragraphs: [
          listText(wording, 'opening', { time: wording.time(clock.time) }),
          ...paragraphsOf(wording, list),
        ],
      };
    }),
  };
}
