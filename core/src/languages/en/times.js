// How times are typed and said. These patterns see lower case, with no accents.
const HOUR = '(?<hour>\\d\\d?)';

export default {
  leadIn: 'at|@',
  noon: 'noon|midday',
  onTheHour: "hrs?|o['’ ]?clock",
  morning: '(?:in the|this) morning',
  afternoon: '(?:in the|this) afternoon',
  counting:
    'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen ' +
    'seventeen eighteen nineteen',
  otherNumbers: { twenty: 20, thirty: 30, forty: 40, fifty: 50 },
  compound: /\b(twenty|thirty|forty|fifty) (one|two|three|four|five|six|seven|eight|nine)\b/g,
  phrases: [
    [/^half (?=past)/, '30 minutes '],
    [/^(?:a )?quarter /, '15 minutes '],
    [/^ten (?=to|till?|until)/, '10 minutes '],
    [/ (?:noon|midday)$/, ' 12 pm'],
    [/ oh? (?!clock)/, ' 0'],
  ],
  forms: [
    `${HOUR}(?: (?<past>\\d\\d))?`,
    `(?<past>\\d\\d?)(?: min(?:ute)?s?)? (?:past|after) ${HOUR}`,
    // "10 to 2" may be a span of hours, so a number that could be an hour needs the word "minutes".
    `(?<to>5|15|20|25|\\d\\d?(?= min))(?: min(?:ute)?s?)? (?:to|till?|until|before|of) ${HOUR}`,
  ],
  // A time and a date as the app writes them, which a screen keeps on one line.
  unbroken: [/\d\d?:\d\d [AP]M/, /(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)[a-z]{0,6} \d\d?\b/],
};
