import { useTranslation } from 'react-i18next';

import { Group } from '@/components/group';
import { SwitchItem } from '@/components/switch-item';
import { useSetting } from '@/settings/settings-provider';

export function BehaviorSettings() {
  const { t } = useTranslation();
  const [keepAwake, setKeepAwake] = useSetting('keepAwake');
  const [dragByArt, setDragByArt] = useSetting('dragByArt');

  return (
    <Group title={t('settings.behavior')}>
      <SwitchItem
        icon="sunny-outline"
        title={t('settings.keepAwake')}
        caption={t('settings.keepAwakeHint')}
        isOn={keepAwake}
        onChange={setKeepAwake}
      />
      <SwitchItem
        icon="move-outline"
        title={t('settings.dragByArt')}
        caption={t('settings.dragByArtHint')}
        isOn={dragByArt}
        onChange={setDragByArt}
      />
    </Group>
  );
}
