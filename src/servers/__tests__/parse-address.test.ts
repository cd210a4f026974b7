import net from 'node:net';

import fc from 'fast-check';

import { formatAddress } from '@/device/sockets';
import { getFuzzOptions } from '@dev/testing/fuzz-options';

import { parseAddress } from '../parse-address';

it.each([
  ['192.168.1.20', '192.168.1.20:3689'],
  ['192.168.1.20:3690', '192.168.1.20:3690'],
  ['  192.168.1.20 : 3690\n', '192.168.1.20:3690'],
  ['192. 168. 1. 20', '192.168.1.20:3689'],
  ['192,168,1,20', '192.168.1.20:3689'],
  ['192.168.1.20 3690', '192.168.1.20:3690'],
  ['192.168.1.20:', '192.168.1.20:3689'],
  ['192.168.001.020', '192.168.1.20:3689'],
  ['10.0.0.100', '10.0.0.100:3689'],
  ['１９２．１６８．１．２０：３６９０', '192.168.1.20:3690'],
  ['192。168。1。20', '192.168.1.20:3689'],
  ['\u202a192.168.1.20\u202c', '192.168.1.20:3689'],
  ['HTTP://Study-Mac.local:3690/#/library?view=1', 'study-mac.local:3690'],
  ['daap://study-mac.local.', 'study-mac.local:3689'],
  ['study–mac', 'study-mac:3689'],
  ['office_pc', 'office_pc:3689'],
  ['fd00::20', '[fd00::20]:3689'],
  ['http://[FD00::20]:3690/', '[fd00::20]:3690'],
  ['0:0:0:0:0:ffff:192.0.2.1', '[0:0:0:0:0:ffff:192.0.2.1]:3689'],
  ['fe80::1%en0', '[fe80::1%en0]:3689'],
])('reads %j as %s', (typedText, expected) => {
  expect(formatAddress(parseAddress(typedText).address)).toBe(expected);
});

it.each([
  ['', 'empty'],
  [' http:// ', 'empty'],
  ['https://study-mac.local', 'unsupportedScheme'],
  ['192.168.1', 'invalidIpAddress'],
  ['192.168.1.256', 'invalidIpAddress'],
  ['192.168.1.2 0', 'invalidIpAddress'],
  ['0x0.0', 'invalidIpAddress'],
  ['3689', 'invalidIpAddress'],
  ['fd00::20::1', 'invalidIpAddress'],
  ['Zoë’s Mac', 'invalidHostname'],
  ['study..local', 'invalidHostname'],
  ['user@study-mac', 'invalidHostname'],
  [':3689', 'invalidHostname'],
  ['study-mac:0', 'invalidPort'],
  ['study-mac:65536', 'invalidPort'],
  ['study-mac:1e3', 'invalidPort'],
])('rejects %j as %s', (typedText, errorCode) => {
  expect(parseAddress(typedText)).toEqual({ type: 'invalid', errorCode });
});

describe('fuzzing', () => {
  const fragments = [
    ...'0 1 09 255 256 3689 a x 0x ffff fe80 . : :: [ ] % / - , ： 。'.split(' '),
    ' ',
  ];
  const typedTexts = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...fragments, 'http://', '\r\n'), maxLength: 16 }),
    fc.ipV4Extended(),
    fc.ipV6(),
    fc.webUrl(),
  );

  function checkAcceptedAddresses(checkAddress) {
    const property = fc.property(typedTexts, (typedText) => {
      const parsed = parseAddress(typedText);
      if (parsed.type === 'valid') checkAddress(parsed.address);
    });
    fc.assert(property, getFuzzOptions(1000));
  }

  it('accepts only addresses that are safe in a Host header', () => {
    checkAcceptedAddresses((address) => expect(formatAddress(address)).toMatch(/^[\w.:%[\]-]+$/));
  });

  it('reads its own output unchanged', () => {
    checkAcceptedAddresses((address) => {
      expect(parseAddress(formatAddress(address)).address).toEqual(address);
    });
  });

  it('accepts only IPv6 literals that Node accepts', () => {
    checkAcceptedAddresses(({ host }) => expect(net.isIPv6(host)).toBe(host.includes(':')));
  });

  it('accepts no host that a resolver reads as another address', () => {
    checkAcceptedAddresses(({ host }) => {
      if (!host.includes(':')) expect(new URL(`http://${host}`).hostname).toBe(host);
    });
  });

  it('accepts every IP address with every port', () => {
    const addresses = fc.record({
      host: fc.oneof(fc.ipV4(), fc.ipV6()),
      port: fc.integer({ min: 1, max: 65535 }),
    });
    const property = fc.property(addresses, (address) => {
      expect(parseAddress(formatAddress(address)).address).toEqual(address);
    });
    fc.assert(property, getFuzzOptions(1000));
  });
});
