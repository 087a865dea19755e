import { perObject } from '@school-pickup/core/memo';

/** Imports that wait for this school year to end. */
export const nextYearTable = perObject((db) => {
  const all = db.prepare('SELECT * FROM nextYears ORDER BY rowid');
  const anyDue = db.prepare('SELECT 1 FROM nextYears WHERE startsAt <= ?');
  const clear = db.prepare('DELETE FROM nextYears');
  const insert = db.prepare('INSERT INTO nextYears VALUES (?, ?)');
  return {
    all: () => all.all().map(({ startsAt, record }) => ({ ...JSON.parse(record), startsAt })),
    anyDue: (now) => Boolean(anyDue.get(now)),
    replaceAll(entries) {
      clear.run();
      for (const { startsAt, ...entry } of entries) insert.run(startsAt, JSON.stringify(entry));
    },
  };
});
