import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/action-sheet';
import { Group } from '@/components/group';
import { GroupItem } from '@/components/group-item';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import { useSetting } from '@/settings/settings-provider';
import { LANGUAGE_PREFERENCES, THEME_PREFERENCES, VIEW_MODES } from '@/settings/settings-schema';

import { ChoiceItem } from './choice-item';

export function AppearanceSettings() {
  const { t } = useTranslation();
  const [theme, setTheme] = useSetting('theme');
  const [viewMode, setViewMode] = useSetting('viewMode');

  return (
    <Group title={t('settings.appearance')}>
      <ChoiceItem
        icon="contrast-outline"
        label={t('settings.theme')}
        options={THEME_PREFERENCES}
        value={theme}
        getOptionLabel={(option) => t(`settings.themes.${option}`)}
        onChange={setTheme}
      />
      <ChoiceItem
        icon="grid-outline"
        label={t('settings.defaultView')}
        options={VIEW_MODES}
        value={viewMode}
        getOptionLabel={(option) => t(`settings.viewModes.${option}`)}
        onChange={setViewMode}
      />
      <LanguageItem />
    </Group>
  );
}

function LanguageItem() {
  const { t } = useTranslation();
  const [language, setLanguage] = useSetting('language');
  const [isChoosing, setIsChoosing] = useState(false);

  function getLanguageLabel(option: typeof language) {
    return option === 'system' ? t('settings.systemLanguage') : LANGUAGE_NAMES[option];
  }

  return (
    <>
      <GroupItem
        icon="language-outline"
        title={t('settings.language')}
        caption={getLanguageLabel(language)}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ActionSheet
          title={t('settings.language')}
          onClose={() => setIsChoosing(false)}
          actions={LANGUAGE_PREFERENCES.map((option) => ({
            label: getLanguageLabel(option),
            isChecked: option === language,
            onPress: () => setLanguage(option),
          }))}
        />
      )}
    </>
  );
}
