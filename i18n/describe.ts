import { failureCode } from '@/domain/failure';
import { MAX_FILE_MEGABYTES, MAX_FILES_AT_ONCE, MAX_MEGAPIXELS } from '@/domain/limits';
import type { InputProblem } from '@/domain/typedInput';
import { i18n } from './setup';

const LIMITS = {
  megabytes: MAX_FILE_MEGABYTES,
  megapixels: MAX_MEGAPIXELS,
  files: MAX_FILES_AT_ONCE,
};

export const describeFailure = (error: unknown): string =>
  i18n.t(`errors.${failureCode(error)}`, LIMITS);

export const describeProblem = (problem: InputProblem): string =>
  i18n.t(`errors.input.${problem.code}`, { replace: problem });
