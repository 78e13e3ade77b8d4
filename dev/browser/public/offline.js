// Lets the preview open with no network, as an installed app does. Online, the newest build wins.
const FILES = [
  '/',
  '/index.js',
  '/index.css',
  ...['Regular', 'Medium', 'SemiBold', 'Bold'].map(weight => `/Inter-${weight}.ttf`),
];

async function fetchAndKeep(path) {
  const response = await fetch(path);
  await (await caches.open('preview')).put(path, response.clone());
  return response;
}

self.addEventListener('install', event => {
  event.waitUntil(Promise.all([self.skipWaiting(), ...FILES.map(fetchAndKeep)]));
});

self.addEventListener('activate', event => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', event => {
  const { pathname } = new URL(event.request.url);
  if (FILES.includes(pathname)) {
    event.respondWith(fetchAndKeep(pathname).catch(() => caches.match(pathname)));
  }
});
