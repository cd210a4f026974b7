import { useEffect, useState } from 'react';

import { PREVIEW_PATHS } from '@dev/preview/preview-paths';

import type { PlayerAction, PlayerCommand, PlayerSummary } from './player-controls';

const REFRESH_INTERVAL_MS = 500;

export function PlayersPanel() {
  const [players, setPlayers] = useState<PlayerSummary[]>([]);

  useEffect(() => {
    const refreshPlayers = async () =>
      setPlayers(await (await fetch(PREVIEW_PATHS.players)).json());
    const timer = setInterval(refreshPlayers, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return players.map((player, index) => (
    <PlayerCard key={player.name} player={player} playerIndex={index} />
  ));
}

function PlayerCard({ player, playerIndex }: { player: PlayerSummary; playerIndex: number }) {
  const [code, setCode] = useState('');
  const { state, title, volume } = player.playback;

  function sendCommand(action: PlayerAction) {
    const command: PlayerCommand = { playerIndex, action, code };
    void fetch(PREVIEW_PATHS.players, { method: 'POST', body: JSON.stringify(command) });
  }

  return (
    <section aria-label={player.name}>
      <h2>{player.name}</h2>
      <p>
        {player.profile} at 127.0.0.1:{player.port} · {player.isPaired ? 'paired' : 'unpaired'}
        <br />
        {player.isRunning ? `${state} · ${title ?? 'no track'} · volume ${volume}` : 'closed'}
      </p>
      <form className="row" action={() => sendCommand('enterCode')}>
        <input
          aria-label="Pairing code"
          placeholder="Pairing code"
          maxLength={4}
          value={code}
          onChange={(event) => setCode(event.target.value)}
        />
        <button>Enter code</button>
      </form>
      <div className="row">
        <button onClick={() => sendCommand('togglePlayback')}>Play or pause</button>
        <button onClick={() => sendCommand('endTrack')}>End track</button>
        <button onClick={() => sendCommand('revokePairings')}>Revoke pairings</button>
        <button aria-pressed={player.isSlow} onClick={() => sendCommand('toggleDelay')}>
          Slow replies
        </button>
        <button onClick={() => sendCommand('toggleRunning')}>
          {player.isRunning ? 'Quit player' : 'Open player'}
        </button>
      </div>
    </section>
  );
}
