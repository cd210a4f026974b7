import { useTranslation } from 'react-i18next';

import { TextInputDialog } from '@/components/text-input-dialog';
import { captureSceneSpeakers, describeSceneSpeakers, type Scene } from '@/speakers/scene';
import { useSpeakers, useSpeakersState } from '@/speakers/speakers-provider';

const MAX_NAME_LENGTH = 40;

/** Renames `scene`, or without one saves a new scene. */
export function SceneNameDialog({ scene, onClose }: { scene?: Scene; onClose(): void }) {
  const { t } = useTranslation();
  const { validateSceneName, saveScene, renameScene } = useSpeakers();
  const speakers = useSpeakersState((state) => state.speakers);

  function submitName(name: string) {
    return validateSceneName(name, scene) ?? (scene ? renameScene(scene, name) : saveScene(name));
  }

  return (
    <TextInputDialog
      title={t(scene ? 'speakers.scenes.renameTitle' : 'speakers.scenes.saveTitle')}
      message={describeSceneSpeakers(scene?.speakers ?? captureSceneSpeakers(speakers))}
      fieldLabel={t('common.name')}
      initialText={scene?.name}
      inputProps={{ maxLength: MAX_NAME_LENGTH, placeholder: t('speakers.scenes.nameExample') }}
      confirmLabel={t('common.save')}
      onSubmit={submitName}
      onClose={onClose}
    />
  );
}
