export const PROJECTS_FOLDER = 'projects';
export const LOGOS_FOLDER = 'logos';

export function projectFolder(projectId: string): string {
  return `${PROJECTS_FOLDER}/${projectId}`;
}
