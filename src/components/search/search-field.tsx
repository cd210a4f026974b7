import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Spinner } from '@/components/spinner';
import { useSearch, useSearchState } from '@/search/search-provider';
import { useTheme } from '@/theme/theme-provider';
import { CORNERS, TOUCH_TARGET_SIZE } from '@/theme/tokens';

export function SearchField() {
  const { t } = useTranslation();
  const { colors, inputColorProps } = useTheme();
  const { setTypedText, submitSearch } = useSearch();
  const typedText = useSearchState((state) => state.typedText);
  const isSearching = useSearchState((state) => state.isSearching);
  const inputRef = useRef<TextInput>(null);

  function clearText() {
    setTypedText('');
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceContainerHighest }]}>
      <View style={styles.leading}>{isSearching ? <Spinner /> : <Icon name="search" />}</View>
      <TextInput
        ref={inputRef}
        autoFocus
        role="searchbox"
        aria-label={t('search.fieldLabel')}
        placeholder={t('search.placeholder')}
        value={typedText}
        onChangeText={setTypedText}
        onSubmitEditing={submitSearch}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        // In landscape, Android would otherwise cover the results with a full-screen editor.
        disableFullscreenUI
        {...inputColorProps}
        style={[styles.input, { color: colors.onSurface }]}
      />
      {typedText !== '' && (
        <IconButton icon="close" tone="plain" label={t('common.clearText')} onPress={clearText} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, flexDirection: 'row', alignItems: 'center', borderRadius: CORNERS.full },
  leading: { alignItems: 'center', width: TOUCH_TARGET_SIZE },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
