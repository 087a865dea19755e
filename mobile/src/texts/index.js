import { LANGUAGES, createTranslator } from '@school-pickup/core/wording/index';
import account from './account';
import alerts from './alerts';
import answer from './answer';
import auth from './auth';
import common from './common';
import dates from './dates';
import days from './days';
import editor from './editor';
import fields from './fields';
import help from './help';
import plans from './plans';
import presets from './presets';
import requests from './requests';
import result from './result';
import review from './review';
import routines from './routines';
import school from './school';
import settings from './settings';

/** Each file holds `{en, es}` side by side, under top-level names of its own. */
const AREAS = [
  account,
  alerts,
  answer,
  auth,
  common,
  dates,
  days,
  editor,
  fields,
  help,
  plans,
  presets,
  requests,
  result,
  review,
  routines,
  school,
  settings,
];

export const textsOf = (areas) =>
  Object.fromEntries(
    LANGUAGES.map((language) => [language, Object.assign({}, ...areas.map((area) => area[language]))]),
  );

export const TEXTS = textsOf(AREAS);

export const i18n = createTranslator(TEXTS);
