export { openExportSheet } from './openExportSheet';
