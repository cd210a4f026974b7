import { Buffer } from 'buffer';

import { Image } from 'expo-image';

import type { ImageCache } from '@/device/image-cache';

async function getUri(key: string): Promise<string | null> {
  const path = await Image.getCachePathAsync(key);
  return path ? `file://${encodeURI(path)}` : null;
}

export const nativeImageCache: ImageCache = {
  getUri,
  async putImage(key, { mimeType, bytes }) {
    // writeToCacheAsync takes only a file or a decoded image, so the bytes go through loadAsync.
    const dataUri = `data:${mimeType};base64,${Buffer.from(bytes).toString('base64')}`;
    // Without cacheKey, iOS would cache a second copy under the data URI.
    const image = await Image.loadAsync({ uri: dataUri, cacheKey: key });
    try {
      await Image.writeToCacheAsync(image, key);
    } finally {
      image.release();
    }
    // iOS reports no error when the disk write fails.
    return (await getUri(key)) ?? dataUri;
  },
};
