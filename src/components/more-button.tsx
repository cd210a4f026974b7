import { useTranslation } from 'react-i18next';

import { IconButton } from './icon-button';

/** Opens the same actions as a long press on the row called `name`. */
export function MoreButton({ name, onPress }: { name: string; onPress(): void }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="ellipsis-vertical"
      tone="plain"
      label={t('common.moreActionsFor', { name })}
      onPress={onPress}
    />
  );
}
