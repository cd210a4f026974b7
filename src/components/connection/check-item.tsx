import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { GroupItem, type GroupItemProps } from '@/components/group-item';
import { Spinner } from '@/components/spinner';
import {
  type CheckId,
  type CheckStatus,
  type Findings,
  getCheckStatus,
} from '@/diagnostics/checks';

const STATUS_ICONS: Record<CheckStatus, Pick<GroupItemProps, 'icon' | 'iconTone'>> = {
  pending: { icon: 'ellipsis-horizontal' },
  running: { icon: 'ellipsis-horizontal' },
  passed: { icon: 'checkmark', iconTone: 'filled' },
  warning: { icon: 'alert' },
  failed: { icon: 'close', iconTone: 'error' },
  skipped: { icon: 'remove' },
};

function describeLogin(login: NonNullable<Findings['login']>, t: TFunction): string {
  return login === 'accepted' || login === 'skipped' || login === 'notPaired'
    ? t(`connection.findings.login.${login}`)
    : t(`connection.problems.${login}`);
}

function describeFindings(findings: Findings, t: TFunction): Record<CheckId, string | undefined> {
  const { permission, network, discovery, reachability, login } = findings;
  return {
    permission: permission && t(`connection.findings.permission.${permission}`),
    network: network && t(`connection.findings.network.${network}`),
    discovery: discovery && t(`connection.findings.discovery.${discovery}`),
    reachability: reachability && t(`connection.findings.reachability.${reachability}`),
    login: login && describeLogin(login, t),
  };
}

export function CheckItem({ checkId, findings }: { checkId: CheckId; findings: Findings }) {
  const { t } = useTranslation();
  const status = getCheckStatus(checkId, findings);
  return (
    <GroupItem
      {...STATUS_ICONS[status]}
      title={t(`connection.checkNames.${checkId}`)}
      caption={describeFindings(findings, t)[checkId] ?? t('connection.help.waiting')}
      indicator={status === 'running' && <Spinner />}
    />
  );
}
