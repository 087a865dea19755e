import { counted, oneLine } from '../../utils/plainText.js';

const MOST_SHOWN = 100;

/** The message for a file that is refused, with a line for each problem. */
export const problemList = (problems) =>
  [
    `Nothing was imported. The file has ${counted(problems.length, 'problem')}:`,
    ...problems.slice(0, MOST_SHOWN).map((problem) => `  ${oneLine(problem)}`),
    ...(problems.length > MOST_SHOWN ? [`  and ${problems.length - MOST_SHOWN} more`] : []),
  ].join('\n');
