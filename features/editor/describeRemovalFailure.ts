import type { TFunction } from 'i18next';
import type { Project } from '@/domain/project';
import { needsSmallModel } from '@/domain/subject';

export function describeRemovalFailure(project: Project, t: TFunction): string {
  const cause = needsSmallModel(project) ? 'smallModel' : (project.removal.failure ?? 'crashed');
  return t(`editor.subject.failure.${cause}`);
}
