import type { LocalNetworkPermission } from '@/device/discovery';
import type { NetworkType } from '@/device/network';
import type { ProbeErrorCode } from '@/servers/probe-address';
import { isOffHomeNetwork, type SessionProblem } from '@/session/session-problem';

export const CHECK_IDS = ['permission', 'network', 'discovery', 'reachability', 'login'] as const;
export type CheckId = (typeof CHECK_IDS)[number];

/** What each check saw. A check that has not finished has no entry. */
export interface Findings {
  permission?: LocalNetworkPermission;
  network?: NetworkType;
  discovery?: 'found' | 'otherPlayersOnly' | 'noPlayers' | 'browseFailed';
  reachability?: 'answered' | 'skipped' | ProbeErrorCode;
  login?: 'accepted' | 'skipped' | 'notPaired' | SessionProblem['type'];
}

/** `warning`: the check failed, and the player is reachable regardless. */
export type CheckStatus = 'pending' | 'running' | 'passed' | 'warning' | 'failed' | 'skipped';

export type NextStep =
  | 'none'
  | 'allowLocalNetwork'
  | 'joinHomeNetwork'
  | 'turnOffVpn'
  /** No player is known or advertised: open one and enable remote control. */
  | 'enableRemoteControl'
  | 'wakeComputer'
  | 'openPlayer'
  /** The player is advertised and its port cannot be reached. */
  | 'checkFirewall'
  /** The saved name does not resolve, or something else answers at the saved address. */
  | 'checkAddress'
  | 'restartPlayer'
  | 'confirmPlayer'
  | 'pair'
  | 'pairAgain';

const LOGIN_STEPS: Record<NonNullable<Findings['login']>, NextStep> = {
  accepted: 'none',
  skipped: 'none',
  notPaired: 'pair',
  pairingRevoked: 'pairAgain',
  loginRefused: 'pairAgain',
  identityQuestion: 'confirmPlayer',
  wrongPlayer: 'checkAddress',
  sessionRefused: 'restartPlayer',
  unreadableReplies: 'restartPlayer',
  playerUnreachable: 'restartPlayer',
  offHomeNetwork: 'joinHomeNetwork',
  permissionDenied: 'allowLocalNetwork',
};

function hasFailed(checkId: CheckId, findings: Findings): boolean {
  const { permission, network = 'unknown', discovery, reachability, login } = findings;
  const failures: Record<CheckId, boolean> = {
    permission: permission === 'denied',
    network: isOffHomeNetwork(network) || network === 'vpn',
    discovery: discovery !== 'found',
    reachability: reachability !== 'answered',
    login: login !== 'accepted',
  };
  return failures[checkId];
}

export function getCheckStatus(checkId: CheckId, findings: Findings): CheckStatus {
  if (findings[checkId] === undefined) {
    return CHECK_IDS.find((id) => findings[id] === undefined) === checkId ? 'running' : 'pending';
  }
  if (findings[checkId] === 'skipped') return 'skipped';
  if (!hasFailed(checkId, findings)) return 'passed';
  return findings.reachability === 'answered' && checkId !== 'login' ? 'warning' : 'failed';
}

/** The step for the first check that fails. An answer from the computer overrules earlier checks. */
export function chooseNextStep(findings: Findings): NextStep {
  const { permission, network = 'unknown', discovery, reachability, login = 'skipped' } = findings;
  if (reachability === 'answered') return LOGIN_STEPS[login];
  if (reachability === 'refused') return 'openPlayer';
  if (permission === 'denied') return 'allowLocalNetwork';
  if (isOffHomeNetwork(network)) return 'joinHomeNetwork';
  if (network === 'vpn') return 'turnOffVpn';
  if (reachability === 'skipped') return 'enableRemoteControl';
  if (reachability === 'noReply') return 'restartPlayer';
  if (reachability === 'unknownHost' || reachability === 'notAPlayer') return 'checkAddress';
  return discovery === 'found' ? 'checkFirewall' : 'wakeComputer';
}
