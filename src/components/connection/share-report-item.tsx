import { useTranslation } from 'react-i18next';

import { APP_VERSION } from '@/components/app-version';
import { GroupItem } from '@/components/group-item';
import { useDevice } from '@/device/device-provider';
import { useDiagnostics } from '@/diagnostics/diagnostics-provider';
import { useNotices } from '@/notices/notices-provider';

export function ShareReportItem({ disabled }: { disabled: boolean }) {
  const { t } = useTranslation();
  const { system } = useDevice();
  const { getReport } = useDiagnostics();
  const { showError } = useNotices();

  return (
    <GroupItem
      icon="share-outline"
      title={t('connection.help.share')}
      caption={t('connection.help.shareHint')}
      disabled={disabled}
      onPress={() => system.shareText(getReport(APP_VERSION)).catch(showError)}
    />
  );
}
