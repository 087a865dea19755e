import { schoolClock } from '@school-pickup/core/calendar/clock';
import { LANGUAGES } from '@school-pickup/core/languages/index';
import { INVITATION_TEXTS } from '@school-pickup/core/languages/school';
import { createTranslator, wordingFor } from '@school-pickup/core/wording/index';

const translator = createTranslator(INVITATION_TEXTS);

/** One of an invitation's texts, as "Code / Código". */
export const inEachLanguage = (key, languages = LANGUAGES) =>
  languages.map((lng) => translator.t(key, { lng })).join(' / ');

/** What an invitation says in one language, by email and on paper. */
export function invitationSentences({ email, children, schools, expiresAt }, language) {
  const [t, wording] = [translator.getFixedT(language), wordingFor(language)];
  const lastDay = schoolClock(schools[0] ?? { timezone: 'UTC' }, expiresAt).date;
  const names = wording.list(schools.map(({ name }) => name));
  return {
    title: t('title'),
    purpose: names ? t(children.length ? 'forParent' : 'forOffice', { schools: names }) : `${t('title')}.`,
    onPaper: `${t('scan')} ${t('type')}`,
    signIn: t('signIn', { email }),
    limits: `${t('before', { date: wording.date(lastDay, 'full') })} ${t('secret')}`,
  };
}

/** An email in the account's language, or in every language until that is known. It names no child. */
function emailFor({ email, language }, paragraphsIn) {
  const languages = LANGUAGES.includes(language) ? [language] : LANGUAGES;
  return {
    to: email,
    subject: inEachLanguage('title', languages),
    paragraphs: languages.flatMap((each) => paragraphsIn(translator.getFixedT(each), each)),
  };
}

export const invitationEmail = (link) =>
  emailFor(link, (t, language) => {
    const { purpose, signIn, limits } = invitationSentences(link, language);
    return [purpose, [t('open'), link.url], limits, signIn];
  });

export const forgottenEmail = (link) =>
  emailFor(link, (t) => [t('forgotten'), [t('open'), link.url], t('withinHour')]);
