import ipaddr from 'ipaddr.js';

/** One IPv6 customer holds a whole /64, so all its addresses count as one caller. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) {
    return 'unknown';
  }
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
