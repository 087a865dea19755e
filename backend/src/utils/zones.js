const canonicalNames = new Map();

/** "America/New_York" for "US/Eastern", which some phones refuse; null when the name is no zone. */
export function canonicalZone(timeZone) {
  if (canonicalNames.has(timeZone)) return canonicalNames.get(timeZone);
  try {
    const name = new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone;
    canonicalNames.set(timeZone, name);
    return name;
  } catch {
    return null;
  }
}
