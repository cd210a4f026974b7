import type { SocketAddress } from '@/device/sockets';
import { LIBRARY_SECTIONS, type LibrarySection } from '@/player/library';
import { parseAddress } from '@/servers/parse-address';

const USAGE = 'Usage: probe HOST:PORT GUID status|speakers|queue|list SECTION|search TEXT|all';

export type ProbeSubject =
  | { type: 'status' | 'speakers' | 'queue' | 'all' }
  | { type: 'list'; section: LibrarySection }
  | { type: 'search'; text: string };

export interface PairedAddress {
  address: SocketAddress;
  pairingGuid: string;
}

export interface ProbeArguments extends PairedAddress {
  subject: ProbeSubject;
}

function parseSection(text: string): LibrarySection {
  const typedName = text.toLowerCase().replace(/[\s_-]/g, '');
  const section = LIBRARY_SECTIONS.find((name) => name.toLowerCase() === typedName);
  if (!section) throw new Error(`SECTION must be one of ${LIBRARY_SECTIONS.join(', ')}`);
  return section;
}

function parseSubject(words: string[]): ProbeSubject {
  const [typedType = '', ...rest] = words.join(' ').trim().split(/\s+/);
  const type = typedType.toLowerCase();
  const text = rest.join(' ');
  if (type === 'list') return { type, section: parseSection(text) };
  if (type === 'search' && text !== '') return { type, text };
  const isSingleWord =
    type === 'status' || type === 'speakers' || type === 'queue' || type === 'all';
  if (isSingleWord && text === '') return { type };
  throw new Error(USAGE);
}

/** No error message repeats an argument, since a misplaced one could be the GUID. */
export function parsePairedAddress(addressText: string, guidText: string): PairedAddress {
  const parsed = parseAddress(addressText);
  if (!('address' in parsed)) throw new Error(`HOST:PORT is not valid: ${parsed.errorCode}`);
  const pairingGuid = /^(?:0x)?([\da-f]{16})$/i.exec(guidText.trim())?.[1];
  if (!pairingGuid) throw new Error('GUID must be 16 hex digits');
  return { address: parsed.address, pairingGuid };
}

export function parseArguments([
  addressText = '',
  guidText = '',
  ...words
]: string[]): ProbeArguments {
  return { subject: parseSubject(words), ...parsePairedAddress(addressText, guidText) };
}
