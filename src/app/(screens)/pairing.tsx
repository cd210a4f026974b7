import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { KeepScreenOn } from '@/components/keep-screen-on';
import { PairingInstructions } from '@/components/pairing/pairing-instructions';
import { PairingReason } from '@/components/pairing/pairing-reason';
import { PairingStatus } from '@/components/pairing/pairing-status';
import { usePairingAttempt } from '@/components/pairing/use-pairing-attempt';
import { ScrollPage } from '@/components/scroll-page';
import type { PairingState } from '@/pairing/pairing';

/** The player has accepted the code. */
const ACCEPTED_STATES: PairingState['type'][] = ['locating', 'limitReached', 'paired'];

export default function PairingRoute() {
  const { t } = useTranslation();
  const { host, port } = useLocalSearchParams<{ host?: string; port?: string }>();
  const { state, address, restartPairing } = usePairingAttempt(host, Number(port));

  return (
    <ScrollPage title={t('pairing.title')} navigation="back">
      <KeepScreenOn />
      <PairingReason />
      <PairingStatus state={state} onRetry={restartPairing} />
      {!ACCEPTED_STATES.includes(state.type) && <PairingInstructions address={address} />}
    </ScrollPage>
  );
}
