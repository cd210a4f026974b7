import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MessageBar } from '@/components/message-bar';

/** Reports that part of a list is missing, while the rest stays usable. */
export function RetryBar({ message, onRetry }: { message: string; onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <View aria-live="polite">
      <MessageBar message={message} action={{ label: t('common.retry'), onPress: onRetry }} />
    </View>
  );
}
