export { describeFailure, describeProblem } from './describe';
export { formatDate, formatNumber } from './format';
export { applyLanguage, isRightToLeft } from './language';
export { i18n } from './setup';
