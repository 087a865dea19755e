import { Platform } from 'react-native';
import { drawWidgets, hasWidgets } from '@/widgets';
import { writeSummaryFile } from '@/widgets/summaryFile';

/** False in Expo Go, which has neither widgets nor voice. */
export const canSaveSummary = hasWidgets;

/** Siri answers from the saved file. Android's shortcuts open a screen, which answers from the store. */
export const hasVoice = Platform.OS === 'ios';

/** Saves a summary that differs only in what is spoken, so the widgets are left alone. */
export const saveForVoice = async (summary) => writeSummaryFile(summary);

/** Saves the summary for voice and widgets. The widgets are redrawn even when the file fails. */
export async function saveSummary(summary) {
  try {
    writeSummaryFile(summary);
  } finally {
    await drawWidgets(summary);
  }
}
