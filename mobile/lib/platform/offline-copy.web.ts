/** Lets the page open with no connection. Browsers allow it on HTTPS and on loopback only. */
export function keepOfflineCopy(): void {
  // If the connection is gone already, the next start tries again.
  if (!__DEV__) navigator.serviceWorker?.register('/offline-worker.js').catch(() => {});
}
