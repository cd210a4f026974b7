import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/group';
import { GroupItem } from '@/components/group-item';
import { useSpeakersState } from '@/speakers/speakers-provider';

import { describeCap, VolumeCapDialog } from './volume-cap-dialog';

/** For a player whose one speaker cannot be changed. */
export function FixedSpeakerGroup() {
  const { t } = useTranslation();
  const [speaker] = useSpeakersState((state) => state.speakers);
  const caps = useSpeakersState((state) => state.caps);
  const [isEditingCap, setIsEditingCap] = useState(false);
  if (!speaker) return null;

  return (
    <>
      <Group title={t('speakers.playOn')}>
        <GroupItem
          icon="laptop"
          iconTone="filled"
          title={speaker.name}
          caption={t('speakers.fixedSpeakerHint')}
        />
        <GroupItem
          icon="speedometer-outline"
          title={t('speakers.cap.title')}
          caption={describeCap(t, caps[speaker.id])}
          onPress={() => setIsEditingCap(true)}
        />
      </Group>
      {isEditingCap && <VolumeCapDialog speaker={speaker} onClose={() => setIsEditingCap(false)} />}
    </>
  );
}
