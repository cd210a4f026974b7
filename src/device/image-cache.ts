/** A disk cache that outlives the process. The system may evict any entry. */
export interface ImageCache {
  /** Resolves to a URI that an image view can load, or null on a cache miss. */
  getUri(key: string): Promise<string | null>;
  /** Stores a PNG or JPEG and resolves to its URI. */
  putImage(key: string, image: EncodedImage): Promise<string>;
}

export interface EncodedImage {
  mimeType: 'image/png' | 'image/jpeg';
  bytes: Uint8Array;
}
