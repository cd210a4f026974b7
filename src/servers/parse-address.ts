import * as v from 'valibot';

import type { SocketAddress } from '@/device/sockets';

export const DEFAULT_PLAYER_PORT = 3689;
const MAX_PORT = 65535;
const MAX_HOSTNAME_LENGTH = 253;

export type AddressErrorCode =
  'empty' | 'unsupportedScheme' | 'invalidHostname' | 'invalidIpAddress' | 'invalidPort';

export type ParsedAddress =
  { type: 'valid'; address: SocketAddress } | { type: 'invalid'; errorCode: AddressErrorCode };

const SUPPORTED_SCHEMES = ['http', 'daap', 'dacp'];
/** Resolvers read such a host as an IPv4 address, filling in missing parts. */
const NUMERIC_LAST_LABEL = /(^|\.)([\d ]+|0x[\da-f]*)$/;
const HOSTNAME_LABEL = /^(?!-)[a-z0-9_-]{1,63}$/;

function normalizeText(text: string): string {
  return (
    text
      // Full-width digits, letters and punctuation become ASCII.
      .normalize('NFKC')
      // Pasted text carries soft hyphens, zero-width characters and direction marks.
      .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '')
      .replace(/[\u2010-\u2015\u2212\u30fc]/g, '-')
      // The ideographic full stop, and the decimal key in locales that write a comma.
      .replace(/[\u3002,]/g, '.')
      .replace(/\s+/g, ' ')
      .replace(/ ?([.:/[\]]) ?/g, '$1')
      .trim()
  );
}

function splitAuthority(authority: string): { hostText: string; portText: string } {
  const match = /^\[(.*)\](?::(.*))?$/.exec(authority) ?? /^([^:]*):([^:]*)$/.exec(authority);
  const [, hostText = authority, portText = ''] =
    match ?? /^(\S+) (\d{4,5})$/.exec(authority) ?? [];
  return { hostText, portText };
}

/** Drops leading zeros, which some resolvers read as octal. */
function parseIpv4(text: string): string | null {
  const host = text.replace(/\b0+(?=\d)/g, '');
  return v.IPV4_REGEX.test(host) ? host : null;
}

function parseIpv6(text: string): string | null {
  const [, literal = '', zone = ''] = /^([^%]*)(%\w+)?$/.exec(text) ?? [];
  // The library's pattern knows only some of the forms that end in an IPv4 address.
  const hexLiteral = literal.replace(/[^:]*\..*/, (ipv4) =>
    v.IPV4_REGEX.test(ipv4) ? '0:0' : '?',
  );
  return v.IPV6_REGEX.test(hexLiteral) ? literal + zone : null;
}

function parseHostname(text: string): string | null {
  const hasValidLabels = text.split('.').every((label) => HOSTNAME_LABEL.test(label));
  return hasValidLabels && text.length <= MAX_HOSTNAME_LENGTH ? text : null;
}

function parsePort(text: string): number | null {
  if (text === '') return DEFAULT_PLAYER_PORT;
  const port = Number(text);
  return /^\d+$/.test(text) && port >= 1 && port <= MAX_PORT ? port : null;
}

function parseHost(text: string): { host: string | null; errorCode: AddressErrorCode } {
  if (text.includes(':')) return { host: parseIpv6(text), errorCode: 'invalidIpAddress' };
  if (NUMERIC_LAST_LABEL.test(text))
    return { host: parseIpv4(text), errorCode: 'invalidIpAddress' };
  return { host: parseHostname(text), errorCode: 'invalidHostname' };
}

/** Reads a host and an optional port as people type or paste them. A path or query is ignored. */
export function parseAddress(typedText: string): ParsedAddress {
  const text = normalizeText(typedText).toLowerCase();
  const [, scheme = 'http', authority = ''] = /^(?:([a-z]+):\/+)?([^/?#]*)/.exec(text) ?? [];
  if (!SUPPORTED_SCHEMES.includes(scheme)) {
    return { type: 'invalid', errorCode: 'unsupportedScheme' };
  }
  if (authority === '') return { type: 'invalid', errorCode: 'empty' };

  const { hostText, portText } = splitAuthority(authority);
  const { host, errorCode } = parseHost(hostText.replace(/\.$/, ''));
  if (host === null) return { type: 'invalid', errorCode };
  const port = parsePort(portText);
  if (port === null) return { type: 'invalid', errorCode: 'invalidPort' };
  return { type: 'valid', address: { host, port } };
}
