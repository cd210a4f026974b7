import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Group } from '@/components/group';
import { GroupItem } from '@/components/group-item';
import type { IconName } from '@/components/icon';
import { SwitchItem } from '@/components/switch-item';
import type { GlancePermissions, GuardedSetting } from '@/glance/glance-permissions';
import { useGlance } from '@/glance/glance-provider';
import { useSetting } from '@/settings/settings-provider';

import { PermissionDeniedDialog } from './permission-denied-dialog';

export function GlanceSettings() {
  const { t } = useTranslation();
  const { permissions } = useGlance();

  return (
    <Group title={t('glance.settings.title')}>
      <PlainSettingItem setting="volumeKeys" icon="volume-medium-outline" />
      {permissions && [
        <PlainSettingItem key="lock" setting="lockControls" icon="lock-closed-outline" />,
        <NotificationItem key="notification" permissions={permissions} />,
        <PlainSettingItem key="watch" setting="watchBridge" icon="watch-outline" />,
        <GuardedSettingItem
          key="call"
          setting="pauseOnCall"
          icon="call-outline"
          permissions={permissions}
        />,
      ]}
    </Group>
  );
}

interface PlainSettingItemProps {
  setting: 'volumeKeys' | 'lockControls' | 'watchBridge';
  icon: IconName;
}

function PlainSettingItem({ setting, icon }: PlainSettingItemProps) {
  const { t } = useTranslation();
  const [isOn, setIsOn] = useSetting(setting);
  return (
    <SwitchItem
      icon={icon}
      title={t(`glance.settings.${setting}`)}
      caption={t(`glance.settings.${setting}Caption`)}
      isOn={isOn}
      onChange={setIsOn}
    />
  );
}

interface GuardedSettingItemProps {
  setting: GuardedSetting;
  icon: IconName;
  permissions: GlancePermissions;
  hasPermission?: boolean;
}

/** Turning it on requests its permission. A refusal leaves it off and says why. */
function GuardedSettingItem({
  setting,
  icon,
  permissions,
  hasPermission = true,
}: GuardedSettingItemProps) {
  const { t } = useTranslation();
  const [isOn, setIsOn] = useSetting(setting);
  const [isRefused, setIsRefused] = useState(false);

  async function changeSetting(shouldEnable: boolean) {
    if (shouldEnable) setIsRefused(!(await permissions.enableSetting(setting)));
    else setIsOn(false);
  }

  return (
    <>
      <SwitchItem
        icon={icon}
        title={t(`glance.settings.${setting}`)}
        caption={t(`glance.settings.${setting}Caption`)}
        isOn={isOn && hasPermission}
        onChange={changeSetting}
      />
      {isRefused && (
        <PermissionDeniedDialog setting={setting} onClose={() => setIsRefused(false)} />
      )}
    </>
  );
}

function NotificationItem({ permissions }: { permissions: GlancePermissions }) {
  const { t } = useTranslation();
  const [hasLockControls] = useSetting('lockControls');
  const hasPermission = useStore(permissions.store, (state) => state.hasNotificationPermission);

  if (hasLockControls) {
    return (
      <GroupItem
        icon="notifications-outline"
        title={t('glance.settings.notification')}
        caption={t('glance.settings.notificationIncludedCaption')}
      />
    );
  }
  return (
    <GuardedSettingItem
      setting="notification"
      icon="notifications-outline"
      permissions={permissions}
      hasPermission={hasPermission}
    />
  );
}
