import clamp from 'lodash/clamp';

const MAX_LOGINS_PER_WINDOW = 10;
const LOGIN_WINDOW_MS = 60_000;

export interface LoginLimiter {
  /** Counts a login and returns true, or returns false when the server's limit is reached. */
  tryAcquireLogin(serverId: string): boolean;
}

export function createLoginLimiter(): LoginLimiter {
  let logins: { serverId: string; atMs: number }[] = [];
  return {
    tryAcquireLogin(serverId) {
      const nowMs = Date.now();
      // The absolute value keeps a clock that was set back from blocking logins.
      logins = logins.filter(({ atMs }) => Math.abs(nowMs - atMs) < LOGIN_WINDOW_MS);
      const loginCount = logins.filter((login) => login.serverId === serverId).length;
      if (loginCount >= MAX_LOGINS_PER_WINDOW) return false;
      logins.push({ serverId, atMs: nowMs });
      return true;
    },
  };
}

export interface TokenBucket {
  /** Takes a token and returns the milliseconds until it may be used. */
  reserveToken(): number;
}

export function createTokenBucket(capacity: number, refillIntervalMs: number): TokenBucket {
  let tokenCount = capacity;
  let updatedAtMs = Date.now();
  return {
    reserveToken() {
      const nowMs = Date.now();
      const refillCount = (nowMs - updatedAtMs) / refillIntervalMs;
      tokenCount = clamp(tokenCount + refillCount, 0, capacity) - 1;
      updatedAtMs = nowMs;
      return Math.max(0, -tokenCount * refillIntervalMs);
    },
  };
}
