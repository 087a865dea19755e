// Each language is one folder. This file lists what parents' apps hold of it, and `school.js` the rest.
import enApp from './en/app/index.js';
import enTimes from './en/times.js';
import enWording from './en/wording.js';
import esApp from './es/app/index.js';
import esTimes from './es/times.js';
import esWording from './es/wording.js';

export const WORDING_TEXTS = { en: enWording, es: esWording };
export const APP_TEXTS = { en: enApp, es: esApp };
export const TIME_WORDS = [enTimes, esTimes];

export const LANGUAGES = Object.keys(WORDING_TEXTS);

/** What a language calls itself. */
export const languageName = (language) => WORDING_TEXTS[language].languageName;
