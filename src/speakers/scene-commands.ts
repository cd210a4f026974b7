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

  function writeScene(serverId: string, scene: Scene) {
    void records.scenes.setValue(serverId, scene, scene.id);
    publishState();
  }

  /** Returns whether `scene` was stored. A notice says why not. */
  function storeScene(scene: Scene): boolean {
    const mixer = getMixer();
    if (!mixer) return false;
    const message =
      scene.speakers.length === 0
        ? i18n.t('speakers.scenes.noSpeakers')
        : validateSceneName(scene.name, scene);
    if (message === null) writeScene(mixer.serverId, scene);
    else notices.showNotice({ message });
    return message === null;
  }

  function offerUndo(change: 'updated' | 'deleted', serverId: string, previousScene: Scene) {
    notices.showNotice({
      message: i18n.t(`speakers.scenes.${change}`, { name: previousScene.name }),
      action: { label: i18n.t('common.undo'), onPress: () => writeScene(serverId, previousScene) },
    });
  }

  const captureSpeakers = () => captureSceneSpeakers(store.getState().speakers);

  return {
    validateSceneName,
    saveScene(typedName) {
      const name = collapseSpaces(typedName);
      const scene = { id: uniqueId(`${Date.now()}-`), name, speakers: captureSpeakers() };
      if (storeScene(scene))
        notices.showNotice({ message: i18n.t('speakers.scenes.saved', { name }) });
    },
    renameScene(scene, typedName) {
      storeScene({ ...scene, name: collapseSpaces(typedName) });
    },
    updateScene(scene) {
      const mixer = getMixer();
      if (!mixer || !storeScene({ ...scene, speakers: captureSpeakers() })) return;
      offerUndo('updated', mixer.serverId, scene);
    },
    deleteScene(scene) {
      const mixer = getMixer();
      if (!mixer) return;
      void records.scenes.removeValue(mixer.serverId, scene.id);
      publishState();
      offerUndo('deleted', mixer.serverId, scene);
    },
  };
}
