import type { Discovery } from '@/device/discovery';
import { type FakePlayer, startFakePlayer } from '@dev/fake-player/fake-player';

export interface DemoPlayers {
  pairedPlayer: FakePlayer;
  players: FakePlayer[];
}

export async function startDemoPlayers(discovery: Discovery): Promise<DemoPlayers> {
  const pairedPlayer = await startFakePlayer({
    discovery,
    profile: 'itunes12',
    name: 'Living Room iMac',
  });
  const unpairedPlayer = await startFakePlayer({
    discovery,
    profile: 'owntone',
    name: 'Attic Server',
    isPaired: false,
  });
  pairedPlayer.playAlbum('Low Tide Almanac');
  pairedPlayer.seek(47_000);
  return { pairedPlayer, players: [pairedPlayer, unpairedPlayer] };
}
