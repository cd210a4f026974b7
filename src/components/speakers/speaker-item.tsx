import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGroupLayout } from '@/components/group';
import { GroupItem } from '@/components/group-item';
import { playSelectionHaptic } from '@/components/haptics';
import { type FilledIconName, Icon } from '@/components/icon';
import { joinFacts } from '@/library/row-text';
import type { Speaker } from '@/player/speaker';
import { useSessionState } from '@/session/session-provider';
import { MAX_VOLUME } from '@/speakers/mix';
import type { SpeakerFailure } from '@/speakers/speaker-failure';
import { useSpeakers, useSpeakersState } from '@/speakers/speakers-provider';
import { getCap } from '@/speakers/volume-caps';
import { ICON_SIZES, SPACING } from '@/theme/tokens';

import { FailureActions } from './failure-actions';
import { SpeakerMenuButton } from './speaker-menu-button';
import { VolumeSlider } from './volume-slider';

function getSpeakerIcon({ isComputer, isTvBox }: Speaker): FilledIconName {
  if (isComputer) return 'laptop';
  return isTvBox ? 'tv' : 'radio';
}

export function SpeakerItem({ speaker, failure }: { speaker: Speaker; failure?: SpeakerFailure }) {
  const { id, name, active, volume } = speaker;
  const { t } = useTranslation();
  const { textInset } = useGroupLayout();
  const { setSpeakerActive, setSpeakerVolume } = useSpeakers();
  const cap = useSpeakersState((state) => getCap(state.caps, id));
  const areControlsEnabled = useSessionState((state) => state.areControlsEnabled);
  const canSetVolume = useSessionState((state) => state.nowPlaying?.canSetVolume ?? true);

  // A speaker that is being retried shows as active.
  const shownFailure = active ? undefined : failure;
  const isCapped = cap < MAX_VOLUME;
  const icon = getSpeakerIcon(speaker);
  const inactiveTone = shownFailure ? 'error' : 'tonal';
  const details = joinFacts([
    speaker.isTvBox && t('speakers.tvBox'),
    speaker.needsPassword && !active && t('speakers.hasPassword'),
    isCapped &&
      t(active && volume >= cap ? 'speakers.cap.reached' : 'speakers.cap.value', { level: cap }),
  ]);

  function toggleSpeaker() {
    playSelectionHaptic();
    void setSpeakerActive(speaker, !active);
  }

  return (
    <View style={styles.item}>
      <GroupItem
        role="checkbox"
        aria-checked={active}
        icon={active ? icon : `${icon}-outline`}
        iconTone={active ? 'filled' : inactiveTone}
        title={name}
        caption={shownFailure ? t(`speakers.status.${shownFailure.reason}`) : details}
        disabled={!areControlsEnabled}
        onPress={toggleSpeaker}
        style={styles.heading}
        trailing={<SpeakerMenuButton speaker={speaker} />}
        indicator={
          <Icon
            name={active ? 'checkmark-circle' : 'ellipse-outline'}
            color={active ? 'primary' : 'outline'}
            size={ICON_SIZES.large}
          />
        }
      />
      {shownFailure ? (
        <FailureActions failure={shownFailure} />
      ) : (
        <View style={{ paddingLeft: textInset }}>
          <VolumeSlider
            label={t('speakers.speakerVolume', { name })}
            volume={active ? volume : Math.min(volume, cap)}
            limit={cap}
            disabled={!active || !areControlsEnabled || !canSetVolume}
            onChange={(level) => setSpeakerVolume(id, level)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: SPACING.sm },
  heading: { paddingRight: 0, paddingVertical: SPACING.xs },
});
