import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import type { Speaker } from '@/player/speaker';
import { MAX_VOLUME } from '@/speakers/mix';
import { useSpeakers, useSpeakersState } from '@/speakers/speakers-provider';
import { MIN_CAP } from '@/speakers/volume-caps';
import { SPACING } from '@/theme/tokens';

import { VolumeSlider } from './volume-slider';

const SUGGESTED_CAP = 70;

export function describeCap(t: TFunction, cap: number | undefined): string {
  return cap === undefined ? t('speakers.cap.none') : t('speakers.cap.value', { level: cap });
}

export function VolumeCapDialog({ speaker, onClose }: { speaker: Speaker; onClose(): void }) {
  const { t } = useTranslation();
  const { setVolumeCap } = useSpeakers();
  const savedCap = useSpeakersState((state) => state.caps[speaker.id]);
  const [draftCap, setDraftCap] = useState(savedCap ?? SUGGESTED_CAP);

  function saveCap(cap: number) {
    void setVolumeCap(speaker.id, cap);
    onClose();
  }

  return (
    <Dialog
      title={t('speakers.cap.title')}
      message={t('speakers.cap.message', { name: speaker.name })}
      confirmLabel={t('common.save')}
      onConfirm={() => saveCap(draftCap)}
      onClose={onClose}
    >
      <View style={styles.slider}>
        <VolumeSlider
          label={t('speakers.cap.title')}
          volume={draftCap}
          onChange={(level) => setDraftCap(Math.max(MIN_CAP, level))}
        />
      </View>
      {savedCap !== undefined && (
        <Button tone="tonal" label={t('speakers.cap.remove')} onPress={() => saveCap(MAX_VOLUME)} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({ slider: { marginRight: -SPACING.md } });
