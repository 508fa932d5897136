import { Failure } from '@/domain/failure';
import { describeFailure, i18n } from '@/i18n';
import type { ImportOutcome } from '@/stores/importer';

const NAMES_PER_CAUSE = 3;
const NAME_LENGTH = 40;

/** Keeps the end, where the extension and a camera's number are. */
function shorten(name: string): string {
  const letters = [...name];
  if (letters.length <= NAME_LENGTH) return name;
  return [...letters.slice(0, NAME_LENGTH / 2), '…', ...letters.slice(-NAME_LENGTH / 2)].join('');
}

/** One line for each cause, with the files that it stopped. */
export function describeRefusals(refused: ImportOutcome['refused']): string[] {
  return [...new Set(refused.map(({ code }) => code))].map((code) => {
    const all = refused.filter((file) => file.code === code).map(({ name }) => shorten(name));
    const names = all.slice(0, NAMES_PER_CAUSE).join(', ');
    const cause = describeFailure(new Failure(code));
    const count = all.length - NAMES_PER_CAUSE;
    if (count > 0) return i18n.t('library.refusedAndMore', { names, cause, count });
    return names ? i18n.t('library.refused', { names, cause }) : cause;
  });
}
