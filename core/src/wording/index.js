import { createInstance } from 'i18next';
import { addDays, isDate } from '../calendar/dates.js';
import { LANGUAGES, WORDING_TEXTS } from '../languages/index.js';
import { perKey } from '../memo.js';

/** An i18next instance over `texts`, which holds each language's texts under its code. */
export function createTranslator(texts) {
  const instance = createInstance();
  instance.init({
    resources: Object.fromEntries(LANGUAGES.map((language) => [language, { translation: texts[language] }])),
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    // These texts are never HTML, so nothing in them needs escaping.
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** `translate`, remembering each text that takes no values. A look-up costs more than drawing its text. */
export function rememberingTexts(translate) {
  const plainText = perKey((key) => translate(key));
  return (key, values) => (values ? translate(key, values) : plainText(key));
}

const i18n = createTranslator(WORDING_TEXTS);

const DATE_STYLES = {
  full: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  short: { weekday: 'short', month: 'short', day: 'numeric' },
  day: { month: 'short', day: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
};
const A_SUNDAY = '2023-01-01';

export const capitalised = (text) => text.charAt(0).toUpperCase() + text.slice(1);

function createWording(language, hour12) {
  const t = rememberingTexts(i18n.getFixedT(language));
  const meridiems = [t('am'), t('pm')];
  const formatters = {};

  function time(value) {
    if (!hour12) return value;
    const hour = Number(value.slice(0, 2));
    return `${hour % 12 || 12}${value.slice(2)} ${meridiems[hour < 12 ? 0 : 1]}`;
  }

  function date(value, style = 'long') {
    if (!formatters[style]) {
      const format = new Intl.DateTimeFormat(`${language}-US`, { ...DATE_STYLES[style], timeZone: 'UTC' });
      formatters[style] = perKey((key) => format.format(new Date(key)));
    }
    return formatters[style](value);
  }

  const weekday = (number, style = 'weekday') => date(addDays(A_SUNDAY, number), style);

  const list = (parts) =>
    parts.length < 2
      ? parts.join('')
      : t('list', { first: parts.slice(0, -1).join(', '), last: parts.at(-1) });

  const knows = (code) => typeof code === 'string' && Object.hasOwn(WORDING_TEXTS.en.problem, code);

  /** "Conferences: school ends at 12:00 PM", for a day with unusual hours. */
  function hours({ label, startMoved, startTime, dismissalTime }) {
    const moved = !startMoved ? 'end' : dismissalTime ? 'both' : 'start';
    const times = t(`hours.${moved}`, {
      start: startTime && time(startTime),
      end: dismissalTime && time(dismissalTime),
    });
    return label ? t('hours.labelled', { label, times }) : capitalised(times);
  }

  function problemValues(details) {
    const values = { ...details };
    for (const name of ['time', 'limit'])
      if (typeof details[name] === 'string') values[name] = time(details[name]);
    if (isDate(details.limitDate)) values.limitDate = date(details.limitDate, 'short');
    if (Array.isArray(details.weekdays)) values.weekdays = list(details.weekdays.map((day) => weekday(day)));
    if (Array.isArray(details.grades)) values.grades = list(details.grades);
    [values.morning, values.afternoon] = (details.times ?? details.neither ?? []).map(
      wordingFor(language).time,
    );
    return values;
  }

  /** The sentence for a rule's problem or a refusal's code. `fallback` is the code to use for one not known. */
  function problem({ code, ...details }, fallback = 'refused') {
    // The details may be a platform's, so they go in as `replace`, where i18next reads no option of its own.
    const fill = (key) => t(key, { count: details.minutes, replace: problemValues(details) });
    const unusual = details.hours && Object.hasOwn(WORDING_TEXTS.en.unusualDay, code);
    const key =
      code === 'value_required'
        ? `field.${details.field}.required`
        : `${unusual ? 'unusualDay' : 'problem'}.${code}`;
    const sentence = knows(code) ? fill(key) : key;
    // A platform may send one of our codes without the details that its sentence needs.
    if (sentence === key || sentence.includes('{{')) return t(`problem.${fallback}`);
    const lead = unusual ? `${hours(details.hours)}. ` : details.neither ? `${fill('neither')} ` : '';
    // Spanish times end in a full stop of their own.
    return (lead + sentence).replace(/m\.\./g, 'm.');
  }

  return { language, hour12, t, time, date, weekday, list, hours, knows, problem };
}

const wordings = new Map();

/** Formatting and sentences in one language and clock form. `t` reads that language's `wording.js`. */
export function wordingFor(language, hour12 = true) {
  const known = LANGUAGES.includes(language) ? language : 'en';
  const id = `${known}/${hour12}`;
  if (!wordings.has(id)) wordings.set(id, createWording(known, hour12));
  return wordings.get(id);
}
