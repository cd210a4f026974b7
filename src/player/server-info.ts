export const SERVER_KINDS = ['library', 'mediamonkey', 'albumplayer', 'foobar', 'other'] as const;
export type ServerKind = (typeof SERVER_KINDS)[number];

export const PLAYER_PRODUCTS = [
  'itunes',
  'music',
  'owntone',
  'rhythmbox',
  'monkeytunes',
  'albumplayer',
  'touchremote',
  'unknown',
] as const;
/** Selects wording, such as pairing instructions. Features depend on `Capabilities` instead. */
export type PlayerProduct = (typeof PLAYER_PRODUCTS)[number];

/** What a player reveals without a login. */
export interface ServerInfo {
  product: PlayerProduct;
  kind: ServerKind;
  libraryName: string;
  macAddresses: string[];
  protocolVersion: string;
  /** False for an unknown product and for iTunes before version 10. */
  isSupported: boolean;
}
