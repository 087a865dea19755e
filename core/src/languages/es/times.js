const HOUR = '(?<hour>\\d\\d?)';

export default {
  leadIn: '(?:a )?las?|al',
  noon: '(?:del )?medio ?dia',
  onTheHour: 'hs|horas|en punto',
  morning: 'de la manana',
  afternoon: 'de la tarde|del mediodia',
  counting:
    'una dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince dieciseis ' +
    'diecisiete dieciocho diecinueve veinte veintiuno veintidos veintitres veinticuatro veinticinco ' +
    'veintiseis veintisiete veintiocho veintinueve',
  otherNumbers: { uno: 1, treinta: 30, cuarenta: 40, cincuenta: 50 },
  compound: /\b(treinta|cuarenta|cincuenta) y (uno|dos|tres|cuatro|cinco|seis|siete|ocho|nueve)\b/g,
  phrases: [
    [/ y media\b/, ' y 30'],
    [/\b(y|menos) (?:un )?cuarto\b/, '$1 15'],
    [/^(?:a )?(?:un )?cuarto (?=para)/, '15 '],
    [/^medio ?dia (.*)$/, '12 $1 pm'],
  ],
  forms: [
    `${HOUR}(?: (?<past>\\d\\d))?`,
    // "10 y 11" may be two hours, so a small number that is not round needs the word "minutos".
    `${HOUR} (?:y|con) (?<past>5|10|1[3-9]|[2-5]\\d|\\d\\d?(?= min))(?: minutos?)?`,
    `${HOUR} menos (?<to>\\d\\d?)(?: minutos?)?`,
    `(?<to>\\d\\d?)(?: minutos?)? para las? ${HOUR}`,
  ],
  unbroken: [
    /\d\d?:\d\d [ap]\.\sm\./,
    /\d\d? (?:de )?(?:ene|feb|mar|abr|may|jun|jul|ago|sep|oct|nov|dic)[a-z]{0,7}\b/,
  ],
};
