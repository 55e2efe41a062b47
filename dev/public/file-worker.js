/* global self */
// Serves the origin-private file system under /files/, as a phone serves file:// URIs.

const PATH_PREFIX = '/files/';

async function readFile(pathname) {
  const names = pathname.slice(PATH_PREFIX.length).split('/').map(decodeURIComponent);
  const fileName = names.pop();
  let directory = await navigator.storage.getDirectory();
  for (const name of names) directory = await directory.getDirectoryHandle(name);
  return (await directory.getFileHandle(fileName)).getFile();
}

function createResponse(file, rangeHeader) {
  if (!rangeHeader) return new Response(file);
  const start = Number(/\d+/.exec(rangeHeader)[0]);
  const headers = { 'Content-Range': `bytes ${start}-${file.size - 1}/${file.size}` };
  return new Response(file.slice(start), { status: 206, headers });
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin !== self.location.origin || !pathname.startsWith(PATH_PREFIX)) return;
  event.respondWith(
    readFile(pathname).then(
      (file) => createResponse(file, event.request.headers.get('Range')),
      // An empty body fails to decode, as a missing file does on a phone.
      () => new Response(''),
    ),
  );
});
