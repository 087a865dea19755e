import { addListener } from '@reduxjs/toolkit';
import { pauseReports, reportUncaught } from '@/services/reporter.service';
import { changed } from '../changed';

const selectIsSample = (state) => state.session.isSample;

/** Reports uncaught errors, and keeps the sample family's errors on the device. */
export function crashReports({ dispatch, getState }) {
  pauseReports(false);
  const effect = () => pauseReports(selectIsSample(getState()));
  const stops = [reportUncaught(), dispatch(addListener({ predicate: changed(selectIsSample), effect }))];
  return () => stops.forEach((stop) => stop());
}
