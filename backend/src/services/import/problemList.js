import { counted, oneLine } from '../../utils/plainText.js';

const MOST_SHOWN = 100;

/** The message for a file that is refused, with a line for each fault. */
export const faultList = (faults) =>
  [
    `Nothing was imported. The file has ${counted(faults.length, 'fault')}:`,
    ...faults.slice(0, MOST_SHOWN).map((fault) => `  ${oneLine(fault)}`),
    ...(faults.length > MOST_SHOWN ? [`  and ${faults.length - MOST_SHOWN} more`] : []),
  ].join('\n');
