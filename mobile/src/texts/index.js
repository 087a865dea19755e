import { LANGUAGES } from '@school-pickup/core/wording/index';
import { createInstance } from 'i18next';
import answer from './answer';
import auth from './auth';
import common from './common';
import days from './days';
import editor from './editor';
import fields from './fields';
import plans from './plans';

/** Each file holds `{en, es}` side by side, under top-level names of its own. */
const AREAS = [answer, auth, common, days, editor, fields, plans];

export const TEXTS = Object.fromEntries(
  LANGUAGES.map((language) => [language, Object.assign({}, ...AREAS.map((area) => area[language]))]),
);

export const i18n = createInstance();
i18n.init({
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, { translation: TEXTS[language] }])),
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});
