import { router } from 'expo-router';
import * as v from 'valibot';

import { COLLECTION_TYPES, type CollectionRef } from '@/player/library';

const collectionParamsSchema = v.object({
  type: v.picklist(COLLECTION_TYPES),
  libraryId: v.pipe(v.string(), v.digits(), v.transform(Number)),
  id: v.string(),
  name: v.optional(v.string(), ''),
});

/** Pushes the detail screen of a collection. */
export function openCollection({ type, libraryId, id, name }: CollectionRef): void {
  router.push({ pathname: '/collection', params: { type, libraryId, id, name } });
}

/** Returns null for route parameters that `openCollection` cannot have written. */
export function parseCollectionParams(params: unknown): CollectionRef | null {
  const result = v.safeParse(collectionParamsSchema, params);
  return result.success ? result.output : null;
}
