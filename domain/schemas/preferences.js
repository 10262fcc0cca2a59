import { preferenceEdit } from './account.js';
import { endAfterStart } from './common.js';

export const defaultHoursForm = preferenceEdit.check(endAfterStart('defaultStart', 'defaultEnd'));
