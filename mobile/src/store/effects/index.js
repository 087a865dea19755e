import { clock } from './clock';
import { connection } from './connection';
import { crashReports } from './crashReports';
import { otherTabs } from './otherTabs';
import { persist } from './persist';
import { reminders } from './reminders';
import { sampleLanguage } from './sampleLanguage';
import { summary } from './summary';
import { upgrade } from './upgrade';

/** Each effect takes the store, follows it or the device, and returns the function that stops it. */
export const EFFECTS = [
  clock,
  persist,
  connection,
  summary,
  crashReports,
  reminders,
  sampleLanguage,
  otherTabs,
  upgrade,
];
