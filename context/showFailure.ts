import { showToast } from '@/components';
import { failureCode } from '@/domain/failure';
import { describeFailure } from '@/i18n';

export function showFailure(error: unknown): void {
  if (failureCode(error) === 'unexpected') console.error(error);
  showToast({ kind: 'error', message: describeFailure(error) });
}
