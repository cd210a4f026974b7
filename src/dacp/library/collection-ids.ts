/** A collection's id is its persistent id in decimal or, where it has none, built from its name. */
const NAME_PREFIX = 'name:';

export function formatNameId(name: string): string {
  return NAME_PREFIX + name;
}

/** Returns undefined for a persistent id. */
export function parseNameId(collectionId: string): string | undefined {
  return /^[1-9]\d*$/.test(collectionId) ? undefined : collectionId.slice(NAME_PREFIX.length);
}

export function formatSeasonId(seriesName: string, seasonNumber: number): string {
  return `${seasonNumber}:${seriesName}`;
}

export function parseSeasonId(seasonId: string): { seriesName: string; seasonNumber: number } {
  const [seasonNumber, ...nameParts] = seasonId.split(':');
  return { seriesName: nameParts.join(':'), seasonNumber: Number(seasonNumber) };
}
