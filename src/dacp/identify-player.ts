import type { DmapNode } from '@/dmap/dmap-node';
import type { PlayerProduct, ServerInfo, ServerKind } from '@/player/server-info';

const MIN_ITUNES_VERSION = 10;

const PRODUCT_PATTERNS: [RegExp, PlayerProduct][] = [
  [/owntone|forked-daapd/i, 'owntone'],
  [/libdmapsharing/i, 'rhythmbox'],
  [/monkeytunes/i, 'monkeytunes'],
  [/albumplayer/i, 'albumplayer'],
  [/touchremote/i, 'touchremote'],
  [/^music(\/|$)/i, 'music'],
  [/itunes/i, 'itunes'],
];

const SERVER_KIND_BY_PRODUCT: Record<PlayerProduct, ServerKind> = {
  itunes: 'library',
  music: 'library',
  owntone: 'library',
  rhythmbox: 'library',
  monkeytunes: 'mediamonkey',
  albumplayer: 'albumplayer',
  touchremote: 'foobar',
  unknown: 'other',
};

/** `productText` is a server header or the `DvTy` of a TXT record. */
export function identifyProduct(productText: string): PlayerProduct {
  return PRODUCT_PATTERNS.find(([pattern]) => pattern.test(productText))?.[1] ?? 'unknown';
}

function chooseProduct(serverHeader: string, advertisedType: string): PlayerProduct {
  const headerProduct = identifyProduct(serverHeader);
  const advertisedProduct = identifyProduct(advertisedType);
  // Music descends from iTunes and may still send its header.
  if (headerProduct === 'itunes' && advertisedProduct === 'music') return 'music';
  if (headerProduct !== 'unknown') return headerProduct;
  // iTunes names itself in the header, so this player only advertises under its name.
  return advertisedProduct === 'itunes' ? 'unknown' : advertisedProduct;
}

/** The six bytes of the address end the payload, in reverse order. */
function formatMacAddress({ view, start, end }: DmapNode): string {
  const length = Math.min(6, end - start);
  const bytes = Array.from({ length }, (_, index) => view.getUint8(end - 1 - index));
  return bytes.map((byte) => byte.toString(16).padStart(2, '0')).join(':');
}

/** `reply` is undefined for a player that does not serve `/server-info`. */
export function readServerInfo(
  reply: DmapNode | undefined,
  headers: Record<string, string>,
  advertisedType = '',
): ServerInfo {
  const serverHeader = headers['daap-server'] ?? headers['dmap-server'] ?? '';
  const product = chooseProduct(serverHeader, advertisedType);
  const isOutdated = Number(/^itunes\/(\d+)/i.exec(serverHeader)?.[1]) < MIN_ITUNES_VERSION;
  const version = reply?.getNumber('apro') ?? 0;
  return {
    product,
    kind: SERVER_KIND_BY_PRODUCT[product],
    libraryName: reply?.getText('minm') ?? '',
    macAddresses: reply?.findChild('msml')?.getChildren('msma').map(formatMacAddress) ?? [],
    protocolVersion: `${version >>> 16}.${version & 0xffff}`,
    isSupported: product !== 'unknown' && !(product === 'itunes' && isOutdated),
  };
}
