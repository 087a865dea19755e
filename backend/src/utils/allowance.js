/** For each key, an allowance of `size` that grows back at `perDay`. It is kept in memory. */
export function createAllowance({ size, perDay }, now) {
  const msPerUnit = 86_400_000 / perDay;
  // For each key, the time at which its allowance will be whole again.
  const wholeAt = new Map();
  const timeToWhole = (key) => Math.max(0, (wholeAt.get(key) ?? 0) - now());

  return {
    spend: (key, amount) => void wholeAt.set(key, now() + timeToWhole(key) + amount * msPerUnit),
    /** The milliseconds until there is one unit to spend, or 0 when there is one now. */
    waitFor: (key) => Math.max(0, timeToWhole(key) - (size - 1) * msPerUnit),
  };
}
