import { router, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useWindowLayout } from '@/theme/use-window-layout';

import { IconButton } from './icon-button';
import type { DiscTone } from './icon-disc';

export interface NavigationButtonProps {
  /** `menu` opens the drawer, and shows nothing beside a fixed side bar. */
  type: 'menu' | 'back';
  tone?: DiscTone;
}

export function NavigationButton({ type, tone }: NavigationButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sideBar } = useWindowLayout();

  if (type === 'back') {
    return (
      <IconButton
        icon="arrow-back"
        tone={tone}
        label={t('common.back')}
        onPress={() => router.back()}
      />
    );
  }
  if (sideBar !== 'drawer') return null;
  return (
    <IconButton
      icon="menu"
      tone={tone}
      label={t('common.openMenu')}
      onPress={() => navigation.dispatch({ type: 'OPEN_DRAWER' })}
    />
  );
}
