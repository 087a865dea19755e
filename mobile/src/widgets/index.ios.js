import { widgetProps } from '@school-pickup/core/summary/widget';
import { requireOptionalNativeModule } from 'expo';
import { INKS } from './inks';

export const hasWidgets = Boolean(requireOptionalNativeModule('ExpoWidgets'));

/** Hands WidgetKit the whole timeline, so that the widget turns over while the app is closed. */
export function drawWidgets(summary) {
  // These throw on import where the native half is absent, as in Expo Go.
  const { createWidget } = require('expo-widgets');
  const { ApplePlans } = require('./ApplePlans');
  createWidget('Plans', ApplePlans).updateTimeline(
    summary.entries.map((entry) => ({
      date: new Date(entry.from - summary.clockOffset),
      props: { ...widgetProps(summary, entry), inks: INKS },
    })),
  );
}
