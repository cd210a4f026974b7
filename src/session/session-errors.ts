import { PlayerError } from '@/player/player-error';

export function createServerDeselectedError(): PlayerError {
  return new PlayerError('cancelled', 'The server is no longer selected');
}

export function createMissingGuidError(): PlayerError {
  return new PlayerError('pairingRevoked', 'The server has no pairing GUID');
}
