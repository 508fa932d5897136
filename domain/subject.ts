import { segmentationState, type DetectedObject, type Project } from './project';

export function keptObjects({ removal, composition }: Project): DetectedObject[] {
  return removal.objects.filter(({ id }) => !composition.droppedObjectIds.includes(id));
}

/** Null while the whole photo is the subject. */
export function subjectMaskPaths(project: Project): string[] | null {
  if (segmentationState(project) !== 'done') return null;
  return keptObjects(project).map((object) => object.maskPath);
}

export function awaitsMask(project: Project): boolean {
  const state = segmentationState(project);
  return state === 'pending' || state === 'running';
}

/** After two runs that took the app down, the large model has probably exhausted the memory. */
export function needsSmallModel({ removal }: Project): boolean {
  return removal.interruptions >= 2;
}
