// Lets the web app open without a connection. It keeps the app's own files, never the API's replies.
const CACHE = 'callboard-app';
const APP_FILE = /^\/(_expo|assets)\//;
/** The server draws these itself. A review link's page is private, and ends with its link. */
const NOT_THE_APP = /^\/(api|review)\//;

/** Stores the page with every script of its build, dropping those of an earlier one. */
async function keepPage(response) {
  const html = await response.clone().text();
  const known = await caches.match('/');
  if (html === (await known?.text())) return;
  await caches.delete(CACHE);
  const cache = await caches.open(CACHE);
  await cache.addAll([...new Set(html.match(/\/_expo\/[^"]+/g))]);
  await cache.put('/', response);
}

async function page(event) {
  const response = await fetch(event.request).catch(() => undefined);
  if (!response || response.status >= 500)
    return (await caches.match('/')) ?? response ?? Response.error();
  if (response.ok && response.headers.get('content-type')?.includes('html'))
    event.waitUntil(keepPage(response.clone()));
  return response;
}

/** These files have their content's hash in their name, so a stored copy is always right. */
async function file({ request }) {
  const cache = await caches.open(CACHE);
  const known = await cache.match(request, { ignoreVary: true });
  if (known) return known;
  const response = await fetch(request);
  if (response.ok) await cache.put(request, response.clone());
  return response;
}

self.addEventListener('install', (event) => {
  // Where the browser can, the API's requests and review pages pass without waking this worker.
  event.addRoutes?.(
    ['/api/*', '/review/*'].map((urlPattern) => ({ condition: { urlPattern }, source: 'network' })),
  );
  event.waitUntil(
    fetch('/')
      .then(keepPage)
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  if (APP_FILE.test(pathname)) event.respondWith(file(event));
  else if (event.request.mode === 'navigate' && !NOT_THE_APP.test(pathname))
    event.respondWith(page(event));
});
