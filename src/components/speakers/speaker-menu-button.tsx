import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/action-sheet';
import { MoreButton } from '@/components/more-button';
import type { Speaker } from '@/player/speaker';
import { MAX_VOLUME } from '@/speakers/mix';
import { useSpeakers, useSpeakersState } from '@/speakers/speakers-provider';

import { describeCap, VolumeCapDialog } from './volume-cap-dialog';

export function SpeakerMenuButton({ speaker }: { speaker: Speaker }) {
  const { t } = useTranslation();
  const { setVolumeCap } = useSpeakers();
  const cap = useSpeakersState((state) => state.caps[speaker.id]);
  const [modal, setModal] = useState<'menu' | 'cap' | null>(null);
  const closeModal = () => setModal(null);

  return (
    <>
      <MoreButton name={speaker.name} onPress={() => setModal('menu')} />
      {modal === 'cap' && <VolumeCapDialog speaker={speaker} onClose={closeModal} />}
      {modal === 'menu' && (
        <ActionSheet
          title={speaker.name}
          caption={describeCap(t, cap)}
          onClose={closeModal}
          actions={[
            {
              icon: 'speedometer-outline',
              label: t('speakers.cap.title'),
              onPress: () => setModal('cap'),
            },
            cap !== undefined && {
              icon: 'close-circle-outline',
              label: t('speakers.cap.remove'),
              onPress: () => setVolumeCap(speaker.id, MAX_VOLUME),
            },
          ]}
        />
      )}
    </>
  );
}
