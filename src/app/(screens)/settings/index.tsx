import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { GlanceSettings } from '@/components/glance/glance-settings';
import { Group } from '@/components/group';
import { GroupItem } from '@/components/group-item';
import { ScrollPage } from '@/components/scroll-page';
import { AppearanceSettings } from '@/components/settings/appearance-settings';
import { BehaviorSettings } from '@/components/settings/behavior-settings';

export default function SettingsRoute() {
  const { t } = useTranslation();
  return (
    <ScrollPage title={t('settings.title')} navigation="menu">
      <AppearanceSettings />
      <GlanceSettings />
      <BehaviorSettings />
      <Group>
        <GroupItem
          icon="help-buoy-outline"
          title={t('connection.help.title')}
          onPress={() => router.navigate('/connection-help')}
        />
        <GroupItem
          icon="information-circle-outline"
          title={t('settings.about.title')}
          onPress={() => router.navigate('/settings/about')}
        />
      </Group>
    </ScrollPage>
  );
}
