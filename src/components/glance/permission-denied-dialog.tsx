import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/dialog';
import { useDevice } from '@/device/device-provider';
import type { GuardedSetting } from '@/glance/glance-permissions';

interface PermissionDeniedDialogProps {
  setting: GuardedSetting;
  onClose(): void;
}

export function PermissionDeniedDialog({ setting, onClose }: PermissionDeniedDialogProps) {
  const { t } = useTranslation();
  const { system } = useDevice();

  function openAppSettings() {
    onClose();
    void system.openAppSettings();
  }

  return (
    <Dialog
      title={t(`glance.permissionDenied.${setting}.title`)}
      message={t(`glance.permissionDenied.${setting}.message`)}
      confirmLabel={t('common.openSettings')}
      cancelLabel={t('common.ok')}
      onConfirm={openAppSettings}
      onClose={onClose}
    />
  );
}
