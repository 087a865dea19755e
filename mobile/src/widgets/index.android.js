import { emptySummary } from '@school-pickup/core/summary/index';
import { entryAt } from '@school-pickup/core/summary/read';
import { widgetProps } from '@school-pickup/core/summary/widget';
import { TurboModuleRegistry } from 'react-native';
import { deviceLanguage } from '@/services/locale.service';
import { readSummaryFile } from './summaryFile';

export const hasWidgets = Boolean(TurboModuleRegistry.get('AndroidWidget'));

// The library throws on import where its native half is absent, as in Expo Go.
const library = () => require('react-native-android-widget');

/** Android has no timeline, so each drawing picks the saved entry that is in force. */
function currentLayout() {
  const { AndroidPlans } = require('./AndroidPlans');
  const summary =
    readSummaryFile() ?? emptySummary({ language: deviceLanguage(), now: 0, reason: 'expired' });
  return (
    <AndroidPlans {...widgetProps(summary, entryAt(summary, Date.now() + (summary.clockOffset ?? 0)))} />
  );
}

export const drawWidgets = () =>
  library().requestWidgetUpdate({ widgetName: 'Plans', renderWidget: currentLayout });

export function registerWidgetTask() {
  if (hasWidgets)
    library().registerWidgetTaskHandler(async ({ renderWidget }) => renderWidget(currentLayout()));
}
