/** Cuts a phone off from the API and the socket. The app's own files still load, as on a real phone. */
export async function controlSignal({ page }) {
  const signal = { isOn: true, sockets: [] };
  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => (signal.isOn ? route.fallback() : route.abort()),
  );
  await page.routeWebSocket('**/ws', (socket) => {
    if (signal.isOn) signal.sockets.push(socket, socket.connectToServer());
    else socket.close();
  });

  return {
    async lose() {
      signal.isOn = false;
      await Promise.all(signal.sockets.splice(0).map((socket) => socket.close()));
    },
    regain() {
      signal.isOn = true;
    },
  };
}
