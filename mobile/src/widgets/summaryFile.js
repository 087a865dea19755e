import { SUMMARY_FORMAT } from '@school-pickup/core/summary/read';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

// iOS backs up the documents folder but not the caches. `Voice.swift` reads the same file.
const summaryFile = () => new File(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'summary.json');

/** The older file goes first, so that a failed write leaves no outdated plan behind. */
export function writeSummaryFile(summary) {
  const file = summaryFile();
  if (file.exists) file.delete();
  file.write(JSON.stringify(summary));
}

/** Null when there is none, or it is damaged or in another format. */
export function readSummaryFile() {
  try {
    const summary = JSON.parse(summaryFile().textSync());
    return summary.format === SUMMARY_FORMAT ? summary : null;
  } catch {
    return null;
  }
}
