import { once } from 'node:events';
import http from 'node:http';

/** A local server for `pages`, by path: a record, a buffer, or a function that answers by itself. */
export async function openCatalogueServer(pages) {
  const calls = [];
  const server = http.createServer((request, reply) => {
    calls.push({ url: request.url, agent: request.headers['user-agent'] });
    const page = pages[request.url];
    if (typeof page === 'function') return page(reply);
    if (!page)
      return reply.writeHead(404, { 'content-type': 'text/html' }).end('<h1>Not found</h1>');
    return reply.end(Buffer.isBuffer(page) ? page : JSON.stringify(page));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    pages,
    calls,
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}
