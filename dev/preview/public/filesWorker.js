/* global self, caches, URL, Response */
// Gives each stored file an address, so that images and pages load it as they do a phone's file.

self.addEventListener("install", () => self.skipWaiting());

self.addEventListener("message", (event) => event.waitUntil(self.clients.claim()));

self.addEventListener("fetch", (event) => {
  if (!new URL(event.request.url).pathname.startsWith("/phone-files/")) return;
  event.respondWith(
    caches.match(event.request).then((file) => file ?? new Response(null, { status: 404 })),
  );
});
