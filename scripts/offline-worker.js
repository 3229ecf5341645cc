// The web build's service worker. The build puts `BUILD`, its name and its files, above this line.

const SLOW_NETWORK_MS = 3000;

self.addEventListener('install', (event) => {
  self.skipWaiting();
  event.waitUntil(caches.open(BUILD.name).then((cache) => cache.addAll(BUILD.files)));
});

self.addEventListener('activate', (event) => {
  const dropOlder = (names) =>
    Promise.all(names.filter((name) => name !== BUILD.name).map((name) => caches.delete(name)));
  event.waitUntil(caches.keys().then(dropOlder));
});

self.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  if (!BUILD.files.includes(pathname)) return;
  const kept = () => caches.match(pathname, { ignoreVary: true });
  // Other files have their content's hash in their name. The page is fetched, so that updates arrive.
  event.respondWith(
    pathname === '/'
      ? fetch(pathname, { signal: AbortSignal.timeout(SLOW_NETWORK_MS) }).catch(kept)
      : kept().then((response) => response ?? fetch(event.request)),
  );
});
