import { hasErrorCode } from '@/player/player-error';

/** A link that fails sooner counts as a failed attempt, so that it cannot reconnect in a loop. */
const MIN_STABLE_LINK_MS = 2000;
/** A link whose polls are refused survives on silent logins until it has used them up. */
const UPTIME_AFTER_LOGIN_LIMIT_MS = 20_000;

/** The links that have ended since the last stable one, which is included. */
export interface LinkHistory {
  linkCount: number;
  /** How long a new link must last before a shown problem counts as solved. */
  requiredUptimeMs: number;
}

export const EMPTY_LINK_HISTORY: LinkHistory = { linkCount: 0, requiredUptimeMs: 0 };

export function addEndedLink(history: LinkHistory, uptimeMs: number, error: unknown): LinkHistory {
  if (hasErrorCode(error, 'loginRateLimited')) {
    return { linkCount: history.linkCount + 1, requiredUptimeMs: UPTIME_AFTER_LOGIN_LIMIT_MS };
  }
  if (uptimeMs < MIN_STABLE_LINK_MS) {
    return { linkCount: history.linkCount + 1, requiredUptimeMs: MIN_STABLE_LINK_MS };
  }
  return { linkCount: 1, requiredUptimeMs: 0 };
}
