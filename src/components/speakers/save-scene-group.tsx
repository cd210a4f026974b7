import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/group';
import { GroupItem } from '@/components/group-item';
import { useSessionState } from '@/session/session-provider';

import { SceneNameDialog } from './scene-name-dialog';

export function SaveSceneGroup() {
  const { t } = useTranslation();
  const areControlsEnabled = useSessionState((state) => state.areControlsEnabled);
  const [isNaming, setIsNaming] = useState(false);

  return (
    <>
      <Group>
        <GroupItem
          icon="bookmark-outline"
          iconTone="selected"
          title={t('speakers.scenes.saveTitle')}
          caption={t('speakers.scenes.saveHint')}
          disabled={!areControlsEnabled}
          onPress={() => setIsNaming(true)}
        />
      </Group>
      {isNaming && <SceneNameDialog onClose={() => setIsNaming(false)} />}
    </>
  );
}
