/** The body at `url`, or null for a 404. Any other failure, or a body over `mostBytes`, throws. */
export async function download(url, { mostBytes, ...options }) {
  const reply = await fetch(url, options);
  if (!reply.ok) {
    await reply.body?.cancel();
    if (reply.status === 404) return null;
    throw Object.assign(new Error('The server refused'), { responseCode: reply.status });
  }

  const chunks = [];
  let size = 0;
  for await (const chunk of reply.body) {
    size += chunk.length;
    if (size > mostBytes) throw new RangeError('The reply is too large');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
