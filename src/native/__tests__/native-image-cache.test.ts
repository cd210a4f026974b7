import { Image } from 'expo-image';

import { nativeImageCache } from '../native-image-cache';

jest.mock('expo-image', () => ({
  Image: { loadAsync: jest.fn(), writeToCacheAsync: jest.fn(), getCachePathAsync: jest.fn() },
}));

const IMAGE = { mimeType: 'image/png', bytes: Uint8Array.of(0, 255) };
const DATA_URI = 'data:image/png;base64,AP8=';
const imageRef = { release: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  Image.loadAsync.mockResolvedValue(imageRef);
  Image.getCachePathAsync.mockResolvedValue(null);
});

test('resolves a cache miss to null', async () => {
  expect(await nativeImageCache.getUri('album')).toBeNull();
});

test('writes the decoded image and resolves to its file URI', async () => {
  Image.getCachePathAsync.mockResolvedValue('/Library/My Caches/a1');
  expect(await nativeImageCache.putImage('album', IMAGE)).toBe('file:///Library/My%20Caches/a1');
  expect(Image.loadAsync).toHaveBeenCalledWith({ uri: DATA_URI, cacheKey: 'album' });
  expect(Image.writeToCacheAsync).toHaveBeenCalledWith(imageRef, 'album');
});

test('resolves to the data URI when the write left no file', async () => {
  expect(await nativeImageCache.putImage('album', IMAGE)).toBe(DATA_URI);
});

test('releases the decoded image when the write fails', async () => {
  Image.writeToCacheAsync.mockRejectedValue(new Error('Disk full'));
  await expect(nativeImageCache.putImage('album', IMAGE)).rejects.toThrow('Disk full');
  expect(imageRef.release).toHaveBeenCalled();
});
