import ipaddr from 'ipaddr.js';

/** Every special-purpose range is excluded, including IPv6 ranges that embed an IPv4 address. */
export function isPublicAddress(address: string): boolean {
  return ipaddr.isValid(address) && ipaddr.parse(address).range() === 'unicast';
}
