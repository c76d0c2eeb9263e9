// Crashlytics has no browser SDK, so errors stay in the browser's console.
export const startCrashReports = () => {};

// eslint-disable-next-line no-console
export const reportError = error => console.error(error);
