import { reportSections } from '../services/import/reportSections.js';
import { OperatorError } from '../utils/OperatorError.js';
import { counted, oneLine } from '../utils/plainText.js';

const MOST_RISKS = 20;

const indented = (lines) => lines.map((line) => `  ${oneLine(line)}`);

function changeLines(changes) {
  const sections = reportSections(changes);
  if (!sections.length) return ['Nothing changes.'];
  return sections.flatMap(({ title, lines }) => [`${title} (${lines.length}):`, ...indented(lines)]);
}

function leftOutLines({ contactsLeftOut = [], ignoredColumns = [] }) {
  const total = contactsLeftOut.reduce((sum, { count }) => sum + count, 0);
  const reasons = contactsLeftOut.map(({ reason, count }) => `${reason} (${count})`);
  return [
    total &&
      `Left out ${counted(total, 'contact')}, as only parents and guardians get access: ${reasons.join(', ')}.`,
    ignoredColumns.length && `Columns not read: ${ignoredColumns.join(', ')}.`,
  ]
    .filter(Boolean)
    .map(oneLine);
}

function riskLines(risks) {
  const reused = risks.find(({ code }) => code === 'child_id_reused');
  return [
    ...indented(risks.slice(0, MOST_RISKS).map(({ message }) => message)),
    ...(risks.length > MOST_RISKS ? [`  and ${risks.length - MOST_RISKS} more`] : []),
    ...(reused ? [`If it is one child, add --same-child ${reused.childId} to keep their plans.`] : []),
  ];
}

function resultLines({ counts, backup, changes, nextYear }) {
  const loaded = `${counted(counts.schools, 'school')}, ${counted(counts.children, 'child', 'children')} and ${counted(counts.accounts, 'account')}`;
  return [
    changes ? `Imported ${loaded}.` : `Imported ${loaded} for next year.`,
    nextYear && `Next year takes over by itself on ${nextYear.startsOn}.`,
    counts.withoutPassword &&
      `Run "school-pickup invite" for the ${counted(counts.withoutPassword, 'account')} with no password.`,
    backup && `The data from before is in ${backup}`,
  ].filter(Boolean);
}

/** Prints an import's report, and throws if it was held back by its risks. */
export function printReport(report, { dryRun }) {
  const { applied, risks, changes, nextYear } = report;
  const print = (lines) => lines.length && console.log(lines.join('\n'));
  if (changes) print(changeLines(changes));
  if (nextYear) print([`Next year, from ${nextYear.startsOn}:`, ...indented(changeLines(nextYear.changes))]);
  print(leftOutLines(report));
  if (applied)
    return print([
      ...(risks.length ? ['Accepted with --yes:', ...riskLines(risks)] : []),
      ...resultLines(report),
    ]);
  if (dryRun)
    return print([
      ...(risks.length ? ['This import needs --yes:', ...riskLines(risks)] : []),
      'Dry run: nothing was imported.',
    ]);
  throw new OperatorError(
    [
      'Nothing was imported, because this import is risky:',
      ...riskLines(risks),
      'If the file is right, run the command again with --yes.',
    ].join('\n'),
  );
}
