import ipaddr from 'ipaddr.js';

const UNREADABLE = { address: 'unreadable' };

// Some proxies forward the client's port too, which would make every connection a new address.
const withoutPort = (ip) => ip.replace(/^\[(.*)\](?::\d+)?$/, '$1').replace(/^([\d.]+):\d+$/, '$1');

/** Who is counted as one caller: an IPv4 address, or an IPv6 /64 and the /48 `site` around it. */
export function networksOf(ip = '') {
  const bare = withoutPort(ip);
  if (!ipaddr.isValid(bare)) return UNREADABLE;

  const parsed = ipaddr.process(bare);
  if (parsed.kind() === 'ipv4') return { address: parsed.toString() };
  const prefix = (groups) => parsed.parts.slice(0, groups).join(':');
  return { address: prefix(4), site: prefix(3) };
}
