import { perKey, perObject } from '@school-pickup/core/memo';
import { foldText } from '@school-pickup/core/rules/text';

/** Equal for the usual spellings of one grade: "03", "3rd" and "Grade 3", or "K" and "Kindergarten". */
export const gradeKey = perKey((grade) =>
  foldText(grade)
    .replace(/^grade | grade$/, '')
    .replace(/^0*(\d+)(st|nd|rd|th)?$/, '$1')
    .replace(/^(kindergarten|kinder|kg|0)$/, 'k')
    .replace(/^pre[- ]?k(indergarten)?$/, 'pk'),
);

/** The grades that a school's hours, special days and options name. */
export const namedGrades = ({ gradeHours = [], specialDays = [], options }) =>
  [...gradeHours, ...specialDays, ...options].flatMap(({ grades = [] }) => grades);

const gradesAt = perObject(namedGrades);

/** A grade as the school's rules first spell it, so that those rules apply to it. */
export const spelledGrade = (school, grade) =>
  grade && (gradesAt(school).find((named) => gradeKey(named) === gradeKey(grade)) ?? grade);
