import { APP_TEXTS } from '@school-pickup/core/languages/index';
import { createTranslator } from '@school-pickup/core/wording/index';

export const i18n = createTranslator(APP_TEXTS);
