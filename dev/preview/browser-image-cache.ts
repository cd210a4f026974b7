import type { ImageCache } from '@/device/image-cache';

/** Holds images as object URLs until the page is closed. */
export function createBrowserImageCache(): ImageCache {
  const urisByKey = new Map<string, string>();
  return {
    getUri: async (key) => urisByKey.get(key) ?? null,
    async putImage(key, { bytes, mimeType }) {
      const uri = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
      urisByKey.set(key, uri);
      return uri;
    },
  };
}
