// A service worker that answers requests for /device-files/ from the requesting tab's in-memory files.

async function serveFile({ clientId, request }) {
  const client = await self.clients.get(clientId);
  const { port1, port2 } = new MessageChannel();
  client.postMessage(request.url, [port2]);
  const blob = await new Promise((resolve) => (port1.onmessage = (event) => resolve(event.data)));
  if (!blob) return new Response(null, { status: 404 });

  const range = /bytes=(\d+)-/.exec(request.headers.get("Range") ?? "");
  if (!range) return new Response(blob);
  const headers = { "Content-Range": `bytes ${range[1]}-${blob.size - 1}/${blob.size}` };
  return new Response(blob.slice(Number(range[1])), { status: 206, headers });
}

self.addEventListener("activate", (event) => event.waitUntil(self.clients.claim()));
self.addEventListener("fetch", (event) => {
  if (new URL(event.request.url).pathname.startsWith("/device-files/")) event.respondWith(serveFile(event));
});
