import type { HttpRequest, HttpResponse } from './http-messages';

/** A substring of the request target, or an expression that is tested against it. */
export type RequestPattern = string | RegExp;

export type RemoveFault = () => void;

export interface FaultOptions {
  /** The fault removes itself after this many matching requests. Unlimited by default. */
  times?: number;
}

/** How the server treats one request. The fields are in the order in which they take effect. */
export interface FaultEffects {
  closesBeforeHandling?: boolean;
  stalledUntil?: Promise<void>;
  delayMs?: number | ((request: HttpRequest) => number);
  /** Sent without handling the request. */
  response?: HttpResponse;
  /** Written verbatim without handling the request. The connection is then closed. */
  rawBytes?: Uint8Array | string;
  closesAfterHandling?: boolean;
  trickle?: { chunkBytes: number; intervalMs: number };
}

interface FaultRule {
  pattern: RequestPattern;
  effects: FaultEffects;
  remainingCount: number;
}

export function matchesPattern(target: string, pattern: RequestPattern): boolean {
  return typeof pattern === 'string' ? target.includes(pattern) : pattern.test(target);
}

export type FaultRules = ReturnType<typeof createFaultRules>;

export function createFaultRules() {
  const rules = new Set<FaultRule>();
  return {
    add(pattern: RequestPattern, effects: FaultEffects, options: FaultOptions = {}): RemoveFault {
      const rule = { pattern, effects, remainingCount: options.times ?? Infinity };
      rules.add(rule);
      return () => void rules.delete(rule);
    },

    /** Merges the effects of all rules that match `request`, and counts the request against each. */
    consumeEffects(request: HttpRequest): FaultEffects {
      const effects: FaultEffects = {};
      for (const rule of rules) {
        if (!matchesPattern(request.target, rule.pattern)) continue;
        Object.assign(effects, rule.effects);
        rule.remainingCount -= 1;
        if (rule.remainingCount === 0) rules.delete(rule);
      }
      return effects;
    },
  };
}
