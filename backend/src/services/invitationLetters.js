import { LANGUAGES } from '@school-pickup/core/languages/index';
import escape from 'escape-html';
import QRCode from 'qrcode';
import { oneLine } from '../utils/plainText.js';
import { inEachLanguage, invitationSentences } from './invitationTexts.js';

const STYLE = `
  @page { margin: 16mm; }
  body { margin: 0; font: 11pt/1.4 Inter, Arial, sans-serif; color: #111827; overflow-wrap: anywhere; }
  article { max-width: 178mm; margin: 0 auto; }
  article + article { break-before: page; }
  header { padding-bottom: 5mm; border-bottom: 1px solid #6b7280; }
  h1 { margin: 0 0 1mm; font-size: 18pt; }
  h2 { margin: 0 0 2mm; font-size: 13pt; }
  p, ol { margin: 0 0 2mm; }
  ol { padding-left: 6mm; }
  figure { display: flex; align-items: center; gap: 6mm; margin: 6mm 0; }
  figure svg { display: block; width: 52mm; height: 52mm; }
  dt { font-size: 9.5pt; color: #374151; }
  dd { margin: 0 0 4mm; font-weight: bold; }
  code { font: bold 16pt ui-monospace, Consolas, monospace; }
  section + section { margin-top: 8mm; }
  @media screen { article { padding: 12mm 6mm; border-bottom: 1px dashed #6b7280; } }`;

const text = (value) => escape(oneLine(value));

const childLine = ({ firstName, lastName, homeroom }) =>
  [firstName, lastName, homeroom && `(${homeroom})`].filter(Boolean).join(' ');

function instructions(invitation, language) {
  const { title, purpose, onPaper, signIn, limits } = invitationSentences(invitation, language);
  return `<section lang="${language}">
    <h2>${text(title)}</h2>
    <p>${text(purpose)}</p>
    <ol><li>${text(onPaper)}</li><li>${text(signIn)}</li></ol>
    <p>${text(limits)}</p>
  </section>`;
}

async function letter(invitation) {
  const { name, email, children, schools, url, page, code } = invitation;
  return `<article>
  <header>
    <h1>${text(name || email)}</h1>
    <p>${text(children.map(childLine).join(' · '))}</p>
    <p>${text(schools.map((school) => school.name).join(' · '))}</p>
  </header>
  <figure>
    <a href="${text(url)}" aria-label="QR">${await QRCode.toString(url, { type: 'svg' })}</a>
    <dl>
      <dt>${text(inEachLanguage('address'))}</dt><dd>${text(page)}</dd>
      <dt>${text(inEachLanguage('code'))}</dt><dd><code>${code}</code></dd>
    </dl>
  </figure>
  ${LANGUAGES.map((language) => instructions(invitation, language)).join('\n  ')}
</article>`;
}

/** Letters go home with the first child that they name, so they are printed class by class. */
function pileOrder({ children: [child = {}], schools: [school], email }) {
  return [school?.name, child.homeroom, child.lastName, child.firstName, email].join('\t');
}

/** A printable page of HTML, with one sheet for each invitation. It loads nothing and runs no script. */
export async function lettersPage(invitations) {
  const { compare } = new Intl.Collator('en', { numeric: true });
  const sorted = invitations.toSorted((one, other) => compare(pileOrder(one), pileOrder(other)));
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>School Pickup invitations</title>
<style>${STYLE}</style>
${(await Promise.all(sorted.map(letter))).join('\n')}
</html>
`;
}
