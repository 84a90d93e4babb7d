/** One browser with JavaScript off: it keeps cookies, follows redirects and returns CSRF tokens. */
export function portalBrowser(world, { ip } = {}) {
  const browser = { cookies: {} };

  async function load(url, options) {
    const reply = await world.app.inject({
      url,
      cookies: browser.cookies,
      remoteAddress: ip,
      ...options,
    });
    for (const { name, value } of reply.cookies) browser.cookies[name] = value;
    if (reply.headers.location) return load(reply.headers.location);

    const html = reply.body;
    const find = (pattern) => pattern.exec(html)?.[1].trim();
    browser.csrf = find(/name="_csrf" value="([^"]+)"/) ?? browser.csrf;
    return {
      html,
      status: reply.statusCode,
      headers: reply.headers,
      title: find(/<h1>(.*)<\/h1>/),
      problem: find(/role="alert">(?:\s*<svg.*<\/svg>)?([^<]+)/),
      key: find(/id="family-key"[^>]*>([^<]+)/),
      valuesOf: (name) =>
        [...html.matchAll(new RegExp(`name="${name}"[^>]*? value="([^"]*)"`, 'g'))].map(
          (match) => match[1],
        ),
    };
  }

  return Object.assign(browser, {
    open: (path = '') => load(`/portal${path}`),

    async submit(path, fields = {}) {
      if (!browser.csrf) await browser.open();
      return load(`/portal${path}`, {
        method: 'POST',
        headers: { 'content-type': 'application/x-www-form-urlencoded' },
        payload: new URLSearchParams(
          Array.isArray(fields)
            ? [['_csrf', browser.csrf], ...fields]
            : { _csrf: browser.csrf, ...fields },
        ).toString(),
      });
    },

    async signIn(email) {
      await browser.submit('/email', { email });
      return browser.submit('/code', { code: world.mailbox.codeFor(email) });
    },

    async register(email, displayName = 'The Bookworms') {
      await browser.signIn(email);
      return browser.submit('/family', { displayName, isGuardian: 'yes' });
    },
  });
}
