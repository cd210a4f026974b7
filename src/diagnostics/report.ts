import type { System } from '@/device/system';
import type { SavedServer } from '@/servers/saved-server';

import { CHECK_IDS, type Findings, getCheckStatus, type NextStep } from './checks';

export interface ReportInput {
  appVersion: string;
  system: Pick<System, 'platform' | 'osVersion'>;
  server: SavedServer | undefined;
  findings: Findings;
  nextStep: NextStep | null;
}

function describeServer({ fingerprint, protocolVersion, port, pairingState }: SavedServer): string {
  const product = fingerprint?.product ?? 'unknown';
  return `${product}, protocol ${protocolVersion || 'unknown'}, port ${port}, pairing ${pairingState}`;
}

/**
 * Meant for whoever helps the user, and so not translated. It holds codes only: no GUID, session
 * id, service name, host, MAC address, or name of a device, library or track.
 */
export function formatReport(input: ReportInput): string {
  const { appVersion, system, server, findings, nextStep } = input;
  return [
    `Divan ${appVersion}`,
    `system: ${system.platform} ${system.osVersion}`,
    `player: ${server ? describeServer(server) : 'none'}`,
    ...CHECK_IDS.map((id) => `${id}: ${getCheckStatus(id, findings)} (${findings[id] ?? '-'})`),
    `next step: ${nextStep ?? '-'}`,
  ].join('\n');
}
