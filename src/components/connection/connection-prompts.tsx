import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/dialog';
import { formatAddress } from '@/device/sockets';
import { openPairing } from '@/navigation/navigate';
import { isPairingProblem } from '@/session/session-problem';
import { useSession, useSessionState } from '@/session/session-provider';

import { useSelectedServer } from './use-selected-server';

/** Handles the problems that only the user can solve: a refused pairing and an unknown player. */
export function ConnectionPrompts() {
  const { t } = useTranslation();
  const { answerIdentityQuestion } = useSession();
  const problem = useSessionState((state) => state.problem);
  const server = useSelectedServer();
  const pathname = usePathname();

  const requestPairing = useEffectEvent(() => {
    if (pathname !== '/pairing') openPairing(server);
  });
  useEffect(() => {
    if (isPairingProblem(problem)) requestPairing();
  }, [problem]);

  if (problem?.type !== 'identityQuestion') return null;
  return (
    <Dialog
      title={t('connection.identity.title')}
      message={t('connection.identity.message', {
        foundName: problem.serverInfo.libraryName,
        address: formatAddress(problem.address),
        savedName: server?.name ?? '',
      })}
      confirmLabel={t('connection.identity.confirm')}
      cancelLabel={t('connection.identity.deny')}
      onConfirm={() => answerIdentityQuestion(true)}
      onClose={() => answerIdentityQuestion(false)}
    />
  );
}
