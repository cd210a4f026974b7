import { waitUntil } from '@dev/testing/wait-until';

import { createLinkMonitor } from '../link-monitor';

/** The test answers each status request itself, to control the order of the replies. */
function setUpMonitor() {
  const resolvers = [];
  const shownTitles = [];
  const monitor = createLinkMonitor({
    client: { getStatus: () => new Promise((resolve) => resolvers.push(resolve)) },
    initialRevision: 5,
    onStatus: ({ nowPlaying }) => shownTitles.push(nowPlaying.title),
  });

  async function answerRequest(index, revision, title) {
    await waitUntil(() => resolvers.length > index);
    resolvers[index]({ revision, nowPlaying: { title } });
  }
  return { monitor, shownTitles, answerRequest };
}

it('reads the status again when a newer one has overtaken it', async () => {
  const { monitor, shownTitles, answerRequest } = setUpMonitor();
  const refreshes = Promise.all([monitor.refreshStatus(), monitor.refreshStatus()]);
  await answerRequest(1, 7, 'Newer');
  await answerRequest(0, 6, 'Older');
  await answerRequest(2, 7, 'Newer');
  await refreshes;
  expect(shownTitles).toEqual(['Newer', 'Newer']);
});

it('accepts a lower revision from a player that has restarted', async () => {
  const { monitor, shownTitles, answerRequest } = setUpMonitor();
  await Promise.all([monitor.refreshStatus(), answerRequest(0, 2, 'Restarted')]);
  expect(shownTitles).toEqual(['Restarted']);
});
