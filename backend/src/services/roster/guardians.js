import { groupBy, unique } from '@school-pickup/core/lists';
import { foldText } from '@school-pickup/core/rules/text';
import { Email } from '../../schemas/schoolFile.schema.js';
import { hasRelationships, wordKey } from './columns.js';

// Whole cells only: "Grandmother", "Stepfather" and "Father (no contact)" must not pass as parents.
const GUARDIAN =
  /^(legal|foster|adoptive|biological|custodial|primary)?(mother|father|mom|mum|dad|parent|guardian|parent(or)?(legal)?guardian|madre|padre|tutora?legal)$/;
const NOT_GUARDIAN_TYPE = /emergency|pickup|noncustodial|nocontact|restricted/;
const YES = /^(y|yes|true|1|x|si)$/;

/** Why a contact gets no access, or null for a parent or guardian. */
function reasonLeftOut({ relationship = '', contactType = '', custody }, columns) {
  if ('custody' in columns && !YES.test(wordKey(custody))) return 'no custody';
  if (NOT_GUARDIAN_TYPE.test(wordKey(contactType))) return contactType;
  if (NOT_GUARDIAN_TYPE.test(wordKey(relationship))) return relationship;
  if (!hasRelationships(columns)) return null;
  if ([relationship, contactType].some((text) => GUARDIAN.test(wordKey(text)))) return null;
  return relationship || contactType || 'no relationship given';
}

const nameIn = (row) =>
  row.contactName || [row.contactFirstName, row.contactLastName].filter(Boolean).join(' ');

function accountFrom(email, rows) {
  const names = rows.map(nameIn).filter(Boolean);
  // Two parents who share an address share an account, which then bears neither's name.
  const name = unique(names.map(foldText)).length === 1 ? names[0] : undefined;
  return { email, name, role: 'parent', childIds: unique(rows.map((row) => row.id)) };
}

/** The `accounts` of the parents and guardians in the rows, and a count of the `contactsLeftOut`. */
export function readGuardians(rows, columns, problem) {
  const [guardians, reasons] = [[], []];
  for (const row of rows) {
    if (!row.email && !nameIn(row)) continue;
    const reason = reasonLeftOut(row, columns);
    if (reason) reasons.push(reason.toLowerCase());
    else if (row.email) {
      const { data: email } = Email.safeParse(row.email);
      if (email) guardians.push({ ...row, email });
      else problem(row, `"${row.email}" is not one email address`);
    }
  }
  return {
    accounts: [...groupBy(guardians, (row) => row.email)].map(([email, own]) => accountFrom(email, own)),
    contactsLeftOut: [...groupBy(reasons, String)].map(([reason, all]) => ({ reason, count: all.length })),
  };
}
