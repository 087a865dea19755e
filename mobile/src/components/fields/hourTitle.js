/** The hour that a time lies in, as "2 PM" or "14:00". */
export function hourTitle(wording, time) {
  const whole = wording.time(`${time.slice(0, 2)}:00`);
  return wording.hour12 ? whole.replace(':00', '') : whole;
}
