import uniqueId from 'lodash/uniqueId';

import { i18n } from '@/i18n/i18n';
import { collapseSpaces } from '@/text/fold-text';

import type { CommandContext } from './command-context';
import { captureSceneSpeakers, findSceneByName, type Scene } from './scene';

export interface SceneCommands {
  /** The message that says why `name` cannot be used, or null. */
  validateSceneName(name: string, renamedScene?: Scene): string | null;
  /** Saves the active speakers and their levels. */
  saveScene(name: string): void;
  renameScene(scene: Scene, name: string): void;
  /** Replaces the scene's speakers and levels with the current ones, and offers Undo. */
  updateScene(scene: Scene): void;
  /** Offers Undo. */
  deleteScene(scene: Scene): void;
}

export function createSceneCommands(context: CommandContext): SceneCommands {
  const { store, records, notices, getMixer, publishState } = context;

  function validateSceneName(name: string, renamedScene?: Scene) {
    if (collapseSpaces(name) === '') return i18n.t('speakers.scenes.emptyName');
    const otherScenes = store.getState().scenes.filter(({ id }) => id !== renamedScene?.id);
    const duplicate = findSceneByName(otherScenes, name);
    return duplicate ? i18n.t('speakers.scenes.duplicateName', { name: duplicate.name }) : null;
  }

  /** Returns whether `scene` was stored. A notice says why not. */
  function storeScene(scene: Scene): boolean {
    const mixer = getMixer();
    const message =
      scene.speakers.length === 0
        ? i18n.t('speakers.scenes.noSpeakers')
        : validateSceneName(scene.name, scene);
    if (message !== null) notices.showNotice({ message });
    if (message !== null || !mixer) return false;
    records.scenes.setValue(mixer.serverId, scene.id, {
      ...scene,
      name: collapseSpaces(scene.name),
    });
    publishState();
    return true;
  }

  function offerUndo(message: string, previousScene: Scene) {
    const mixer = getMixer();
    // The notice can outlast a switch to another server.
    const onPress = () => getMixer() === mixer && storeScene(previousScene);
    notices.showNotice({ message, action: { label: i18n.t('common.undo'), onPress } });
  }

  const captureSpeakers = () => captureSceneSpeakers(store.getState().speakers);

  return {
    validateSceneName,
    saveScene(name) {
      if (!storeScene({ id: uniqueId(`${Date.now()}-`), name, speakers: captureSpeakers() }))
        return;
      notices.showNotice({
        message: i18n.t('speakers.scenes.saved', { name: collapseSpaces(name) }),
      });
    },
    renameScene(scene, name) {
      storeScene({ ...scene, name });
    },
    updateScene(scene) {
      if (!storeScene({ ...scene, speakers: captureSpeakers() })) return;
      offerUndo(i18n.t('speakers.scenes.updated', { name: scene.name }), scene);
    },
    deleteScene(scene) {
      const mixer = getMixer();
      if (!mixer) return;
      records.scenes.removeValue(mixer.serverId, scene.id);
      publishState();
      offerUndo(i18n.t('speakers.scenes.deleted', { name: scene.name }), scene);
    },
  };
}
