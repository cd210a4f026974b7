export function createItem(fields = {}) {
  return {
    type: 'item',
    kind: 'song',
    libraryId: 1,
    id: '7',
    title: 'Mudflats',
    artist: 'Wren Harbour',
    albumArtist: 'Wren Harbour',
    album: 'Low Tide Almanac',
    genre: '',
    description: '',
    durationMs: 185_000,
    discNumber: 1,
    trackNumber: 5,
    year: 2021,
    hasBeenPlayed: null,
    artwork: null,
    ...fields,
  };
}

export function createCollection(type, fields = {}) {
  return {
    type,
    libraryId: 1,
    id: '9',
    name: 'Name',
    subtitle: '',
    itemCount: null,
    childCount: null,
    ...fields,
  };
}
