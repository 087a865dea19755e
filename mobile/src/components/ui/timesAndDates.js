const TIME = /\d\d?:\d\d (?:[AP]M|[ap]\.\sm\.)/;
const ENGLISH_DATE = /(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)[a-z]{0,6} \d\d?\b/;
const SPANISH_DATE = /\d\d? (?:de )?(?:ene|feb|mar|abr|may|jun|jul|ago|sep|oct|nov|dic)[a-z]{0,7}\b/;

/** Finds times and dates as core's wording writes them. They keep plain spaces there, for the API and mail. */
export const TIME_OR_DATE = new RegExp(
  `\\b(${TIME.source}|${ENGLISH_DATE.source}|${SPANISH_DATE.source})`,
  'g',
);
