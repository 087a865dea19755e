import { earliest, latest } from '@school-pickup/core/calendar/clock';
import { daysBetween } from '@school-pickup/core/calendar/dates';
import { HOUR_NAMES } from '@school-pickup/core/calendar/hours';
import { schoolYearOf } from '@school-pickup/core/calendar/schoolDays';
import { unique } from '@school-pickup/core/lists';
import { isSameOption } from '@school-pickup/core/rules/option';
import { createSchoolTable } from '../../db/schools.js';

const NEARLY_A_YEAR = 300;

const covers = ({ date: first, endDate = first }, date) => first <= date && date <= endDate;

function isAnotherYear(school, stored) {
  if (school.firstDay > stored.lastDay || school.lastDay < stored.firstDay) return true;
  const sameEnd = school.lastDay && school.lastDay === stored.lastDay;
  return !sameEnd && Math.abs(daysBetween(stored.firstDay, school.firstDay)) >= NEARLY_A_YEAR;
}

/** Routines belong to a named year. Correcting a year's dates must keep its name, and a new year needs another. */
function withYearName(school, stored) {
  if (!stored) return school;
  const [name, storedName] = [school, stored].map(schoolYearOf);
  if (isAnotherYear(school, stored))
    return name === storedName ? { ...school, year: school.firstDay } : school;
  return name === storedName ? school : { ...school, year: storedName };
}

/** The office cancelled a bus, not an id, so the cancellation follows the label when ids change. */
function cancelledIds({ options }, cancelled) {
  return cancelled.flatMap(({ id, label }) => {
    const same = options.filter((option) => isSameOption(option.label, label));
    return (
      (same.find((option) => option.id === id) ?? same.find((option) => option.label === label))?.id ?? []
    );
  });
}

/** A grade's special hours outrank the whole school's, so they are cut to fit the office's day. */
function cutToFit(special, officeDay) {
  const cut = {};
  for (const name of HOUR_NAMES.filter((name) => special[name] && officeDay[name])) {
    cut[name] = (name === 'startTime' ? latest : earliest)([special[name], officeDay[name]]);
  }
  return { ...special, ...cut, ...(officeDay.closed && { closed: true }) };
}

function withOfficeDay(school, { cancelled, ...officeDay }) {
  const { date } = officeDay;
  const days = school.specialDays ?? [];
  const onlyThatDate = (day) => day.date === date && (day.endDate ?? date) === date;
  const own = days.find((day) => onlyThatDate(day) && !day.grades);
  const cancelledOptions = unique([...(own?.cancelledOptions ?? []), ...cancelledIds(school, cancelled)]);
  const laidOver = [
    { ...own, ...officeDay, ...(cancelledOptions.length && { cancelledOptions }) },
    ...days.filter((day) => day.grades && covers(day, date)).map((day) => cutToFit(day, officeDay)),
  ].map((day) => ({ ...day, date, endDate: undefined }));
  const specialDays = [...days.filter((day) => !onlyThatDate(day)), ...laidOver];
  return { ...school, specialDays: specialDays.sort((a, b) => a.date.localeCompare(b.date)) };
}

/** Saves a school from its file, with its office's special days laid over it, and gives the result. */
export function saveSchool(db, fromFile) {
  const schools = createSchoolTable(db);
  const school = withYearName(fromFile, schools.imported(fromFile.id));
  const record = schools.officeDays(school.id).reduce(withOfficeDay, school);
  schools.put(school, record);
  return record;
}
