import { PROFILE_NAMES } from '@dev/fake-player/profiles/profiles';
import { waitUntil } from '@dev/testing/wait-until';

import { connectClient, createClient } from './connect-client';

const getPaths = (requests) => requests.map(({ path }) => path);

describe.each(PROFILE_NAMES)('on %s', (profile) => {
  it('reads the status without a library request', async () => {
    const { client, player } = await connectClient(profile);
    await client.getStatus();
    // `/ctrl-int` travels beside the login.
    const paths = getPaths(player.requests).filter((path) => path !== '/ctrl-int');
    expect(paths).toEqual(['/server-info', '/login', '/ctrl-int/1/playstatusupdate']);
  });

  it('shares one silent login between the requests that meet an expired session', async () => {
    const { client, player, listSection } = await connectClient(profile);
    player.faults.expireSessions();
    await Promise.all([client.getStatus(), client.setMasterVolume(30), listSection('albums')]);
    expect(getPaths(player.getRequests(/server-info|login/)).slice(2)).toEqual([
      '/server-info',
      '/login',
    ]);
  });
});

describe('login', () => {
  it.each([
    [401, 'pairingRevoked'],
    [403, 'pairingRevoked'],
    [500, 'loginRefused'],
    [503, 'loginRefused'],
    [200, 'loginRefused'],
  ])('reports a refusal with HTTP %i as %s', async (status, code) => {
    const { client, player } = await connectClient('itunes12');
    player.revokePairings({ status });
    await expect(client.getStatus()).rejects.toMatchObject({ code });
  });

  it('sends no GUID when authorizeLogin throws', async () => {
    const { player } = await connectClient('owntone');
    const error = new Error('Another player');
    const authorizeLogin = () => {
      throw error;
    };
    await expect(createClient(player.address, { authorizeLogin }).logIn()).rejects.toBe(error);
    expect(player.getRequests('/login')).toHaveLength(1);
  });

  it('logs in only once more when the new session is refused too', async () => {
    const { client, player } = await connectClient('owntone');
    player.faults.refusePolls();
    await expect(client.getStatus()).rejects.toMatchObject({ code: 'sessionRefused' });
    expect(player.getRequests('/login')).toHaveLength(2);
  });
});

it('does not repeat a command whose reply was lost', async () => {
  const { client, player } = await connectClient('itunes12');
  player.playAlbum('Low Tide Almanac');
  player.faults.dropReply('nextitem');
  await expect(client.skipToNext()).rejects.toMatchObject({ code: 'connectionLost' });
  expect(player.getRequests('nextitem')).toHaveLength(1);
});

describe('transfers', () => {
  async function stallLists() {
    const context = await connectClient('itunes12');
    const { client, player, toSectionQuery, listSection } = context;
    const albums = await listSection('albums');
    const query = await toSectionQuery('genres');
    const releaseLists = player.faults.stall('/browse/');
    const requestPage = (offset, signal) => client.getPage(query, { offset, signal });
    const stalledPages = Promise.allSettled([requestPage(0), requestPage(1)]);
    await waitUntil(() => player.getRequests('/browse/').length === 2);
    return { ...context, albums, releaseLists, requestPage, stalledPages };
  }

  it('plays an album while lists are stalled', async () => {
    const { player, albums, playCollection } = await stallLists();
    await playCollection(albums[0]);
    expect(player.getPlayback().track.album).toBe(albums[0].name);
  });

  it('never sends a list that was aborted while it waited', async () => {
    const { player, requestPage, releaseLists } = await stallLists();
    const controller = new AbortController();
    const page = requestPage(2, controller.signal);
    await new Promise(setImmediate);
    controller.abort();
    await expect(page).rejects.toMatchObject({ code: 'cancelled' });
    releaseLists();
    await requestPage(3);
    expect(player.getRequests('/browse/')).toHaveLength(3);
  });

  it('loads a list while covers are stalled, and the covers afterwards', async () => {
    const { client, player, listSection, findRow } = await connectClient('itunes12');
    const { artwork } = await findRow('albums', 'Low Tide Almanac');
    const releaseCovers = player.faults.stall('artwork');
    const covers = Promise.all(
      [16, 17, 18, 19].map((sizePx) => client.getArtwork(artwork, sizePx)),
    );
    await waitUntil(() => player.getRequests('artwork').length === 2);
    expect(await listSection('genres')).not.toEqual([]);
    releaseCovers();
    expect(await covers).not.toContain(null);
  });
});

describe('artwork', () => {
  it('finds the same cover through a reference from before a restart', async () => {
    const { client, player, findRow } = await connectClient('itunes12');
    const { artwork } = await findRow('albums', 'Low Tide Almanac');
    const expected = await client.getArtwork(artwork, 16);
    await player.restart();
    await waitUntil(() => client.getStatus());
    const staleArtwork = { ...artwork, source: { ...artwork.source, id: '1' } };
    expect(await client.getArtwork(staleArtwork, 16)).toEqual(expected);
  });

  it('does not pass off the next cover as that of the previous track', async () => {
    const { client, player } = await connectClient('itunes12');
    player.playAlbum('Low Tide Almanac');
    const { artwork } = (await client.getStatus()).nowPlaying;
    player.playTrack('Café à Minuit');
    await expect(client.getArtwork(artwork, 16)).rejects.toMatchObject({ code: 'notFound' });
  });
});
