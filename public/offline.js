// Lets the web app open with no network. Its scripts and font are immutable, so the browser's own
// cache has them; only the page itself needs keeping.
const PAGE = self.registration.scope

async function fetchAndKeepPage() {
  const response = await fetch(PAGE)
  if (response.ok) await (await caches.open('page')).put(PAGE, response.clone())
  return response
}

self.addEventListener('install', (event) => event.waitUntil(fetchAndKeepPage()))

self.addEventListener('fetch', (event) => {
  if (event.request.destination !== 'document') return
  event.respondWith(fetchAndKeepPage().catch(() => caches.match(PAGE)))
})
