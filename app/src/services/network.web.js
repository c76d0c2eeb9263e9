export const watchConnection = onChange => {
  const watching = new AbortController();
  const report = () => onChange(navigator.onLine);
  for (const event of ['online', 'offline'])
    window.addEventListener(event, report, { signal: watching.signal });
  report();
  return () => watching.abort();
};
