import { createInstance } from 'i18next';
import { addDays } from '../calendar/dates.js';
import { perKey } from '../memo.js';
import en from './en.js';
import es from './es.js';

export const LANGUAGES = ['en', 'es'];

const i18n = createInstance();
i18n.init({
  resources: { en: { translation: en }, es: { translation: es } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
});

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

/**
 * An i18next `t` as `(key, values)`. Looking a text up is slow, so each is looked up once and then filled
 * in, in one pass, so that a value which looks like a placeholder stays text.
 */
export function textReader(translate) {
  const templatesFor = perKey((count) => perKey((key) => translate(key, { count, skipInterpolation: true })));
  return (key, values) => {
    const template = templatesFor(values?.count)(key);
    if (!values) return template;
    return template.replace(/{{(\w+)}}/g, (blank, name) =>
      values[name] === undefined ? blank : (values[name] ?? ''),
    );
  };
}

function createWording(language, hour12) {
  const t = textReader(i18n.getFixedT(language));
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

  const knows = (code) => typeof code === 'string' && Object.hasOwn(en.problem, code);

  /** The sentence for a rule's problem or a refusal's code. */
  function problem({ code, ...details }) {
    if (!knows(code)) return t('problem.refused');
    const values = { ...details };
    for (const name of ['time', 'limit'])
      if (typeof details[name] === 'string') values[name] = time(details[name]);
    if (Array.isArray(details.weekdays)) values.weekdays = list(details.weekdays.map((day) => weekday(day)));
    const [morning, afternoon] = (details.times ?? details.neither ?? []).map(wordingFor(language).time);
    const key = code === 'value_required' ? `required.${details.field}` : `problem.${code}`;
    const lead = details.neither ? `${t('neither', { morning, afternoon })} ` : '';
    const sentence = t(key, { ...values, morning, afternoon });
    // A platform may send one of our codes without the details that its sentence needs.
    if (sentence.includes('{{') || sentence === key) return t('problem.refused');
    // Spanish times end in a full stop of their own.
    return (lead + sentence).replace(/m\.\./g, 'm.');
  }

  return { language, hour12, t, time, date, weekday, list, knows, problem };
}

const wordings = new Map();

/** Formatting and sentences in one language and clock form. `t` reads `en.js` or `es.js`. */
export function wordingFor(language, hour12 = true) {
  const known = LANGUAGES.includes(language) ? language : 'en';
  const id = `${known}/${hour12}`;
  if (!wordings.has(id)) wordings.set(id, createWording(known, hour12));
  return wordings.get(id);
}
