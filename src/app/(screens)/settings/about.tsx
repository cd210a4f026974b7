import { useTranslation } from 'react-i18next';

import { Group } from '@/components/group';
import { GroupItem } from '@/components/group-item';
import { ScrollPage } from '@/components/scroll-page';
import { AppIdentity } from '@/components/settings/app-identity';

const TOPICS = [
  { id: 'remote', icon: 'volume-mute-outline' },
  { id: 'privacy', icon: 'lock-closed-outline' },
  { id: 'players', icon: 'desktop-outline' },
  { id: 'credits', icon: 'heart-outline' },
] as const;

export default function AboutRoute() {
  const { t } = useTranslation();
  return (
    <ScrollPage title={t('settings.about.title')} navigation="back">
      <AppIdentity />
      <Group>
        {TOPICS.map(({ id, icon }) => (
          <GroupItem
            key={id}
            icon={icon}
            title={t(`settings.about.${id}.title`)}
            caption={t(`settings.about.${id}.text`)}
          />
        ))}
      </Group>
    </ScrollPage>
  );
}
