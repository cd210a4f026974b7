import differenceBy from 'lodash/differenceBy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Group } from '@/components/group';
import { GroupItem } from '@/components/group-item';
import { useSpeakersState } from '@/speakers/speakers-provider';

import { FailureActions } from './failure-actions';
import { SpeakerItem } from './speaker-item';

export function SpeakerGroup() {
  const { t } = useTranslation();
  const speakers = useSpeakersState((state) => state.speakers);
  const failures = useSpeakersState((state) => state.failures);
  const unlistedFailures = differenceBy(failures, speakers, 'id');

  return (
    <Group title={t('speakers.playOn')}>
      {speakers.map((speaker) => (
        <SpeakerItem
          key={speaker.id}
          speaker={speaker}
          failure={failures.find(({ id }) => id === speaker.id)}
        />
      ))}
      {unlistedFailures.map((failure) => (
        <View key={failure.id}>
          <GroupItem
            icon="cloud-offline-outline"
            iconTone="error"
            title={failure.name}
            caption={t('speakers.status.missing')}
          />
          <FailureActions failure={failure} />
        </View>
      ))}
    </Group>
  );
}
