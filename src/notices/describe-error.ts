import { i18n } from '@/i18n/i18n';
import { PlayerError } from '@/player/player-error';

/** The message that users see for `error`. It never includes the error's own text. */
export function describeError(error: unknown): string {
  return error instanceof PlayerError
    ? i18n.t(`errors.player.${error.code}`)
    : i18n.t('errors.unexpected');
}
