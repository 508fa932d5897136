import { FORMATS, type Format } from '@/domain/settings';

const NAMES: Record<Format, string> = { jpeg: 'JPEG', png: 'PNG', webp: 'WebP' };

export const FORMAT_OPTIONS = FORMATS.map((value) => ({ value, label: NAMES[value] }));
