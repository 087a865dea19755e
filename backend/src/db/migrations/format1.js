// Released, so never edited.
export const FORMAT_1 = `
  CREATE TABLE meta (name TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT, WITHOUT ROWID;

  CREATE TABLE schools (id TEXT PRIMARY KEY, record TEXT NOT NULL) STRICT;

  CREATE TABLE children (
    id TEXT PRIMARY KEY,
    schoolId TEXT NOT NULL REFERENCES schools,
    enrolled INTEGER NOT NULL,
    record TEXT NOT NULL
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX childrenBySchool ON children (schoolId);

  CREATE TABLE accounts (
    id TEXT PRIMARY KEY,
    email TEXT NOT NULL UNIQUE,
    role TEXT NOT NULL,
    passwordHash TEXT NOT NULL,
    passwordChanged INTEGER NOT NULL DEFAULT 0,
    emailConfirmations INTEGER NOT NULL DEFAULT 0
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE access (
    accountId TEXT NOT NULL REFERENCES accounts,
    position INTEGER NOT NULL,
    childId TEXT NOT NULL REFERENCES children,
    PRIMARY KEY (accountId, position)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE sessions (
    idHash TEXT PRIMARY KEY,
    accountId TEXT NOT NULL REFERENCES accounts,
    expiresAt INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX sessionsByAccount ON sessions (accountId);

  CREATE TABLE routines (
    childId TEXT NOT NULL REFERENCES children,
    weekday INTEGER NOT NULL,
    fromDate TEXT NOT NULL,
    record TEXT NOT NULL,
    PRIMARY KEY (childId, weekday, fromDate)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE changes (
    childId TEXT NOT NULL REFERENCES children,
    date TEXT NOT NULL,
    record TEXT NOT NULL,
    PRIMARY KEY (childId, date)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE requests (
    id TEXT PRIMARY KEY,
    childId TEXT NOT NULL REFERENCES children,
    date TEXT NOT NULL,
    record TEXT NOT NULL
  ) STRICT;
  CREATE INDEX requestsByChild ON requests (childId, date);

  CREATE TABLE outcomes (
    accountId TEXT NOT NULL REFERENCES accounts,
    key TEXT NOT NULL,
    record TEXT NOT NULL,
    PRIMARY KEY (accountId, key)
  ) STRICT;

  CREATE TABLE screenings (
    childId TEXT NOT NULL REFERENCES children,
    date TEXT NOT NULL,
    record TEXT NOT NULL,
    PRIMARY KEY (childId, date)
  ) STRICT, WITHOUT ROWID;
`;
