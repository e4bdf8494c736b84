import { expect, it } from 'vitest';
import { isPublicAddress } from '../../src/news/publicAddress.js';

it.each([
  ['loopback', '127.0.0.1'],
  ['unspecified', '0.0.0.0'],
  ['private', '10.1.2.3'],
  ['private', '172.16.0.1'],
  ['private', '192.168.1.1'],
  ['link-local', '169.254.1.1'],
  ['carrier-grade NAT', '100.64.0.1'],
  ['multicast', '224.0.0.1'],
  ['IPv6 loopback', '::1'],
  ['unique local', 'fd00::1'],
  ['IPv6 link-local', 'fe80::1'],
  ['IPv4-mapped', '::ffff:127.0.0.1'],
  ['NAT64', '64:ff9b::7f00:1'],
  ['6to4', '2002:7f00:1::'],
])('classifies the %s address %s as not public', (_range, address) => {
  expect(isPublicAddress(address)).toBe(false);
});

it.each(['93.184.215.14', '2606:2800:21f:cb07::1'])('classifies %s as public', (address) => {
  expect(isPublicAddress(address)).toBe(true);
});
