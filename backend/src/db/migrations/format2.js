const SCHOOL_OF_RECORD = `(SELECT record FROM schools WHERE id = old.record ->> 'schoolId')`;

// A saved plan keeps its option's label, so that it shows if the id is later given to another option.
const OPTION_LABEL = `(
  SELECT value ->> 'label' FROM json_each(${SCHOOL_OF_RECORD}, '$.options')
  WHERE value ->> 'id' = old.record ->> 'optionId')`;

// A child's records are kept by school, so that those of a former school neither show nor get overwritten.
const CHILD_RECORDS = `
  ALTER TABLE routines RENAME TO routines1;
  CREATE TABLE routines (
    childId TEXT NOT NULL REFERENCES children,
    schoolId TEXT NOT NULL,
    weekday INTEGER NOT NULL,
    fromDate TEXT NOT NULL,
    record TEXT NOT NULL,
    PRIMARY KEY (childId, schoolId, weekday, fromDate)
  ) STRICT, WITHOUT ROWID;
  INSERT INTO routines
    SELECT childId, record ->> 'schoolId', weekday, fromDate, json_set(record,
      '$.optionLabel', ${OPTION_LABEL},
      '$.year', substr(${SCHOOL_OF_RECORD} ->> 'firstDay', 1, 4),
      '$.stamp', hex(randomblob(4)))
    FROM routines1 AS old;
  DROP TABLE routines1;

  CREATE TABLE days (
    childId TEXT NOT NULL REFERENCES children,
    schoolId TEXT NOT NULL,
    date TEXT NOT NULL,
    record TEXT NOT NULL,
    PRIMARY KEY (childId, schoolId, date)
  ) STRICT, WITHOUT ROWID;
  INSERT INTO days
    SELECT childId, record ->> 'schoolId', date, json_object(
      'childId', childId, 'schoolId', record ->> 'schoolId', 'date', date, 'stamp', hex(randomblob(4)),
      'plan', json_set(
        json_remove(record, '$.childId', '$.schoolId', '$.date', '$.version'), '$.optionLabel', ${OPTION_LABEL}))
    FROM changes AS old;
  DROP TABLE changes;

  ALTER TABLE requests ADD COLUMN schoolId TEXT NOT NULL DEFAULT '';
  UPDATE requests SET schoolId = (SELECT schoolId FROM children WHERE children.id = requests.childId);
  UPDATE requests SET record = json_set(record, '$.schoolId', schoolId);

  ALTER TABLE screenings RENAME TO screenings1;
  CREATE TABLE screenings (
    childId TEXT NOT NULL REFERENCES children,
    schoolId TEXT NOT NULL,
    date TEXT NOT NULL,
    record TEXT NOT NULL,
    PRIMARY KEY (childId, schoolId, date)
  ) STRICT, WITHOUT ROWID;
  INSERT INTO screenings
    SELECT childId, schoolId, date, json_set(old.record, '$.schoolId', schoolId)
    FROM screenings1 AS old JOIN children ON children.id = old.childId;
  DROP TABLE screenings1;

  CREATE TABLE history (
    id INTEGER PRIMARY KEY,
    childId TEXT NOT NULL REFERENCES children,
    schoolId TEXT NOT NULL,
    record TEXT NOT NULL
  ) STRICT;
  CREATE INDEX historyByChild ON history (childId);
`;

const ACCOUNTS = `
  ALTER TABLE accounts ADD COLUMN name TEXT;
  ALTER TABLE accounts ADD COLUMN language TEXT;
  ALTER TABLE accounts ADD COLUMN emailNotices INTEGER NOT NULL DEFAULT 1;
  ALTER TABLE accounts ADD COLUMN lastSignInAt INTEGER;
  -- In format 1 a session lasted 90 days.
  UPDATE accounts SET lastSignInAt =
    (SELECT max(expiresAt) - 90 * 86400000 FROM sessions WHERE accountId = accounts.id);

  ALTER TABLE sessions ADD COLUMN office INTEGER NOT NULL DEFAULT 0;

  CREATE TABLE offices (
    accountId TEXT NOT NULL REFERENCES accounts,
    schoolId TEXT NOT NULL REFERENCES schools,
    PRIMARY KEY (accountId, schoolId)
  ) STRICT, WITHOUT ROWID;

  CREATE INDEX accessByChild ON access (childId);

  CREATE TABLE passwordLinks (
    codeHash TEXT PRIMARY KEY,
    accountId TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
    email TEXT NOT NULL,
    expiresAt INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX passwordLinksByAccount ON passwordLinks (accountId);

  ALTER TABLE outcomes ADD COLUMN savedAt INTEGER NOT NULL DEFAULT 0;
  UPDATE outcomes SET savedAt = unixepoch() * 1000;

  CREATE TABLE outbox (id INTEGER PRIMARY KEY, dueAt INTEGER NOT NULL, record TEXT NOT NULL) STRICT;
  CREATE INDEX outboxByDue ON outbox (dueAt);
`;

// What lets the right import undo a wrong one, and keeps any import from undoing the office.
const IMPORTS = `
  ALTER TABLE schools ADD COLUMN imported TEXT;
  ALTER TABLE schools ADD COLUMN retired INTEGER NOT NULL DEFAULT 0;

  -- The id that a child had until an import gave it to another.
  ALTER TABLE children ADD COLUMN formerId TEXT;
  -- Higher for a child whom a later import added.
  ALTER TABLE children ADD COLUMN arrival INTEGER NOT NULL DEFAULT 0;

  -- The password that a file last gave: empty for none, and null where format 1 lost it.
  ALTER TABLE accounts ADD COLUMN filePasswordHash TEXT;
  UPDATE accounts SET filePasswordHash = passwordHash WHERE NOT passwordChanged;

  CREATE TABLE formerAccess (
    childId TEXT NOT NULL REFERENCES children,
    accountId TEXT NOT NULL REFERENCES accounts,
    position INTEGER NOT NULL,
    endedBy TEXT NOT NULL,
    PRIMARY KEY (childId, accountId)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE officeDays (
    schoolId TEXT NOT NULL REFERENCES schools,
    date TEXT NOT NULL,
    record TEXT NOT NULL,
    PRIMARY KEY (schoolId, date)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE nextYears (startsAt INTEGER NOT NULL, record TEXT NOT NULL) STRICT;
`;

const OFFICE = `
  CREATE INDEX historyBySchool ON history (schoolId);

  CREATE TABLE printedSheets (
    schoolId TEXT NOT NULL REFERENCES schools,
    date TEXT NOT NULL,
    id TEXT NOT NULL,
    printedAt TEXT NOT NULL,
    marks TEXT NOT NULL,
    PRIMARY KEY (schoolId, date, id)
  ) STRICT;

  CREATE TABLE mailedCutoffs (schoolId TEXT PRIMARY KEY REFERENCES schools, cutoff TEXT NOT NULL) STRICT;
`;

// Triggers, so that no writer of the roster can forget to tell the apps that they must refresh.
const bumpsRevision = (table) => (event) => `
  CREATE TRIGGER ${table}${event} AFTER ${event} ON ${table} BEGIN
    UPDATE meta SET value = hex(randomblob(8)) WHERE name = 'rosterRevision';
  END;`;

const ROSTER_REVISION = `
  INSERT INTO meta VALUES ('rosterRevision', hex(randomblob(8)));
  ${['schools', 'children', 'access'].flatMap((table) => ['Insert', 'Update', 'Delete'].map(bumpsRevision(table))).join('')}
`;

export const FORMAT_2 = [CHILD_RECORDS, ACCOUNTS, IMPORTS, OFFICE, ROSTER_REVISION].join('');
