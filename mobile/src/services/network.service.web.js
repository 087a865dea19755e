// NetInfo misses the browser's own online and offline events wherever navigator.connection exists.
export function watchNetwork(onChange) {
  const report = () => onChange(navigator.onLine);
  const listening = new AbortController();
  for (const name of ['online', 'offline'])
    window.addEventListener(name, report, { signal: listening.signal });
  report();
  return () => listening.abort();
}
