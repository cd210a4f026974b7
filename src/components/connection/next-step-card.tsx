import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import type { IconName } from '@/components/icon';
import { useDevice } from '@/device/device-provider';
import type { NextStep } from '@/diagnostics/checks';
import { useDiagnostics } from '@/diagnostics/diagnostics-provider';
import { openPairing, openTopLevelScreen } from '@/navigation/navigate';

import { useSelectedServer } from './use-selected-server';

const STEP_ICONS: Record<NextStep | 'checking', IconName> = {
  checking: 'help-buoy-outline',
  none: 'checkmark',
  allowLocalNetwork: 'lock-closed-outline',
  joinHomeNetwork: 'wifi',
  turnOffVpn: 'shield-outline',
  enableRemoteControl: 'desktop-outline',
  wakeComputer: 'moon-outline',
  openPlayer: 'desktop-outline',
  checkFirewall: 'shield-outline',
  checkAddress: 'locate-outline',
  restartPlayer: 'refresh',
  confirmPlayer: 'help',
  pair: 'key-outline',
  pairAgain: 'key-outline',
};

/** `nextStep` is null while the checks run. */
export function NextStepCard({ nextStep }: { nextStep: NextStep | null }) {
  const { t } = useTranslation();
  const { system } = useDevice();
  const { runChecks } = useDiagnostics();
  const server = useSelectedServer();
  const step = nextStep ?? 'checking';

  return (
    <Callout
      icon={STEP_ICONS[step]}
      tone={step === 'none' ? 'filled' : 'selected'}
      title={t(`connection.steps.${step}.title`)}
      text={t(`connection.steps.${step}.text`)}
    >
      {step === 'allowLocalNetwork' && (
        <Button label={t('common.openSettings')} onPress={system.openAppSettings} />
      )}
      {(step === 'pair' || step === 'pairAgain' || step === 'enableRemoteControl') && (
        <Button label={t('servers.pair')} onPress={() => openPairing(server)} />
      )}
      {step === 'checkAddress' && (
        <Button label={t('servers.title')} onPress={() => openTopLevelScreen('/servers')} />
      )}
      <Button
        tone="tonal"
        icon="refresh"
        label={t('connection.help.checkAgain')}
        disabled={nextStep === null}
        onPress={runChecks}
      />
    </Callout>
  );
}
