import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { useApp } from '@/context/AppContext';
import { failureCode } from '@/domain/failure';
import { describeFailure } from '@/i18n';

/** Trying again cannot help with a refusal. Its message points to Share, which is just below. */
export function DeliveryFailure({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  const { photos } = useApp().services;

  function remedy() {
    switch (failureCode(error)) {
      case 'formatRefused':
        return undefined;
      case 'photosDenied':
        return { label: t('common.openSettings'), onPress: () => void photos.openSystemSettings() };
      default:
        return { label: t('common.retry'), onPress: onRetry };
    }
  }

  return <Notice tone="error" message={describeFailure(error)} action={remedy()} />;
}
