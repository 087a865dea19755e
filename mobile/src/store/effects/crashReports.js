import { pauseReports, reportUncaught } from '@/services/reporter.service';
import { watch } from '../watch';

/** Reports uncaught errors, and keeps the sample family's errors on the device. */
export function crashReports(store) {
  pauseReports(false);
  const stops = [reportUncaught(), watch(store, (state) => state.session.isSample, pauseReports)];
  return () => stops.forEach((stop) => stop());
}
