import { addListener } from '@reduxjs/toolkit';
import { changed } from '../changed';
import { serverNow } from '../selectors';
import { minuteChanged } from '../slices/syncSlice';

const MINUTE_MS = 60_000;

/** Keeps `sync.minute` on the server's current minute. */
export function clock(store) {
  function tick() {
    const minute = Math.floor(serverNow(store.getState()) / MINUTE_MS) * MINUTE_MS;
    if (minute !== store.getState().sync.minute) store.dispatch(minuteChanged(minute));
  }
  tick();
  // Each second rather than each minute: timers stop while a device sleeps, and its clock can be reset.
  const timer = setInterval(tick, 1000);
  const stopWatching = store.dispatch(
    addListener({ predicate: changed((state) => state.plans.clockOffset), effect: tick }),
  );
  return () => {
    clearInterval(timer);
    stopWatching();
  };
}
