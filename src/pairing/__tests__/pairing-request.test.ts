import fc from 'fast-check';

import { getFuzzOptions } from '@dev/testing/fuzz-options';

import { MAX_REQUEST_BYTES, parsePairingRequest } from '../pairing-request';

const CODE = '690E6FF61E0D7C747654A42AED17047D';
const REQUEST_LINE = `GET /pair?pairingcode=${CODE}&servicename=AB12 HTTP/1.1`;
const REQUEST = `${REQUEST_LINE}\r\nHost: 192.0.2.2:50000\r\n\r\n`;

const parseText = (text) => parsePairingRequest(Buffer.from(text));

it.each([
  ['headers', REQUEST],
  ['no headers', `${REQUEST_LINE}\r\n\r\n`],
  ['bare line feeds', `${REQUEST_LINE}\n\n`],
  ['a lower-case code', REQUEST.replace(CODE, CODE.toLowerCase())],
  ['a space before the service name', REQUEST.replace('AB12', '+AB12')],
  ['swapped parameters', `GET /pair?servicename=AB12&pairingcode=${CODE} HTTP/1.0\r\n\r\n`],
])('reads a request with %s', (_title, text) => {
  expect(parseText(text).request).toEqual({ pairingCode: CODE, serviceName: 'AB12' });
});

it.each([
  ['another path', REQUEST.replace('/pair', '/login')],
  ['another method', REQUEST.replace('GET', 'POST')],
  ['a short code', REQUEST.replace(CODE, '690E')],
  ['no service name', REQUEST.replace('AB12', '')],
  ['a control character in the service name', REQUEST.replace('AB12', 'AB%0A12')],
  ['broken percent-encoding', REQUEST.replace('AB12', '%E0%A4%A')],
  ['a head over 8 KB', REQUEST.replace('Host', 'x'.repeat(MAX_REQUEST_BYTES))],
])('rejects a request with %s', (_title, text) => {
  expect(parseText(text)).toEqual({ type: 'invalid' });
});

it('waits for more after every proper prefix', () => {
  for (let length = 0; length < REQUEST.length; length += 1) {
    expect(parseText(REQUEST.slice(0, length))).toEqual({ type: 'incomplete' });
  }
});

it('yields only well-formed fields from fuzzed requests', () => {
  const edits = fc.tuple(
    fc.nat(REQUEST.length),
    fc.nat(4),
    fc.oneof(fc.uint8Array({ maxLength: 6 }), fc.string({ maxLength: 6 }).map(Buffer.from)),
  );
  const property = fc.property(fc.array(edits, { maxLength: 4 }), (editList) => {
    const bytes = [...Buffer.from(REQUEST)];
    for (const [index, deleteCount, inserted] of editList)
      bytes.splice(index, deleteCount, ...inserted);
    const { request } = parsePairingRequest(Uint8Array.from(bytes));
    if (!request) return;
    expect(request.pairingCode).toMatch(/^[0-9A-F]{32}$/);
    expect(request.serviceName).toMatch(/^[!-~]([ -~]{0,61}[!-~])?$/);
  });
  fc.assert(property, getFuzzOptions(1000));
});
