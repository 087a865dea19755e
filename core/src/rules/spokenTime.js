// Times as they are said and dictated: "half past 1", "quarter to two", "la una y media".

const numbered = (words, tens) =>
  new Map([...words.split(' ').map((word, index) => [word, index + 1]), ...Object.entries(tens)]);

const HOUR = '(?<hour>\\d\\d?)';
const SUFFIX = '(?<suffix> ?[a-z].*)?';
const forms = (...sources) => sources.map((source) => new RegExp(`^${source}${SUFFIX}$`));

// Each language is read apart, so that "at once" is never the Spanish eleven.
const ENGLISH = {
  leadIn: /^(?:at|@) ?/,
  numbers: numbered(
    'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen ' +
      'seventeen eighteen nineteen',
    { twenty: 20, thirty: 30, forty: 40, fifty: 50 },
  ),
  compound: /\b(twenty|thirty|forty|fifty) (one|two|three|four|five|six|seven|eight|nine)\b/g,
  phrases: [
    [/^half (?=past)/, '30 minutes '],
    [/^(?:a )?quarter /, '15 minutes '],
    [/^ten (?=to|till?|until)/, '10 minutes '],
    [/ (?:noon|midday)$/, ' 12 pm'],
    [/ oh? (?!clock)/, ' 0'],
  ],
  forms: forms(
    `${HOUR}(?: (?<past>\\d\\d))?`,
    `(?<past>\\d\\d?)(?: min(?:ute)?s?)? (?:past|after) ${HOUR}`,
    // "10 to 2" may be a span of hours, so a number that could be an hour needs the word "minutes".
    `(?<to>5|15|20|25|\\d\\d?(?= min))(?: min(?:ute)?s?)? (?:to|till?|until|before|of) ${HOUR}`,
  ),
};

const SPANISH = {
  leadIn: /^(?:(?:a )?las?|al) /,
  numbers: numbered(
    'una dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince dieciseis ' +
      'diecisiete dieciocho diecinueve veinte veintiuno veintidos veintitres veinticuatro veinticinco ' +
      'veintiseis veintisiete veintiocho veintinueve',
    { uno: 1, treinta: 30, cuarenta: 40, cincuenta: 50 },
  ),
  compound: /\b(treinta|cuarenta|cincuenta) y (uno|dos|tres|cuatro|cinco|seis|siete|ocho|nueve)\b/g,
  phrases: [
    [/ y media\b/, ' y 30'],
    [/\b(y|menos) (?:un )?cuarto\b/, '$1 15'],
    [/^(?:a )?(?:un )?cuarto (?=para)/, '15 '],
    [/^medio ?dia (.*)$/, '12 $1 pm'],
  ],
  forms: forms(
    `${HOUR}(?: (?<past>\\d\\d))?`,
    // "10 y 11" may be two hours, so a small number that is not round needs the word "minutos".
    `${HOUR} (?:y|con) (?<past>5|10|1[3-9]|[2-5]\\d|\\d\\d?(?= min))(?: minutos?)?`,
    `${HOUR} menos (?<to>\\d\\d?)(?: minutos?)?`,
    `(?<to>\\d\\d?)(?: minutos?)? para las? ${HOUR}`,
  ),
};

function inDigits(text, { leadIn, numbers, compound, phrases }) {
  const words = text.replace(leadIn, '').replace(/([a-z])-(?=[a-z])/g, '$1 ');
  return phrases
    .reduce((result, [phrase, plain]) => result.replace(phrase, plain), words)
    .replace(compound, (_both, tens, units) => numbers.get(tens) + numbers.get(units))
    .replace(/[a-z]+/g, (word) => numbers.get(word) ?? word);
}

/**
 * The ways in which folded text starts with a spoken time, each `{hour, minute, suffix}`. `minute` is negative
 * for "quarter to two", and `suffix` is whatever follows, such as "in the afternoon".
 */
export function spokenTimes(text) {
  // A number word that touches a digit would join it into another number.
  if (/[a-z]\d|\d(?![ap])[a-z]/.test(text)) return [];
  return [ENGLISH, SPANISH]
    .flatMap((language) => language.forms.map((form) => form.exec(inDigits(text, language))?.groups))
    .filter(Boolean)
    .map(({ hour, past = 0, to, suffix = '' }) => ({
      hour: Number(hour),
      minute: to ? -Number(to) : Number(past),
      suffix: suffix.trim(),
    }));
}
