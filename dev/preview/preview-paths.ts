export const PREVIEW_PATHS = {
  relay: '/dev/relay',
  initialStorage: '/dev/initial-storage',
  players: '/dev/players',
  controlPage: '/dev',
  controlScript: '/dev/control-page.js',
} as const;
