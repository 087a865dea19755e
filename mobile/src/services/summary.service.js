import { drawWidgets, hasWidgets } from '@/widgets';
import { writeSummaryFile } from '@/widgets/summaryFile';

/** False in Expo Go, which has neither widgets nor voice. */
export const canSaveSummary = hasWidgets;

/** Saves the summary for voice and widgets. The widgets are redrawn even when the file fails. */
export async function saveSummary(summary) {
  try {
    writeSummaryFile(summary);
  } finally {
    await drawWidgets(summary);
  }
}
