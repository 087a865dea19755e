import { SCHOOL_WEEKDAYS, datesFrom } from '@school-pickup/core/calendar/dates';
import { hoursOn } from '@school-pickup/core/calendar/hours';
import { sampleSchoolFile } from '@school-pickup/core/sample/schoolFile';
import bcrypt from 'bcryptjs';

export const DISTRICT_PASSWORD = 'district-parent';
const CHILDREN_PER_SCHOOL = 500;

/** A school file of any size whose year surrounds the real date, for servers that run on the real clock. */
export function districtFile({ children, perFamily, bcryptCost = 4 }) {
  const [maple, lakeside] = sampleSchoolFile({ now: Date.now(), timezone: 'UTC' }).schools;
  const school = { ...maple, healthScreeningEnabled: true, healthQuestions: lakeside.healthQuestions };
  const routine = SCHOOL_WEEKDAYS.map((weekday) => ({ weekday, optionId: 'o1' }));
  const passwordHash = bcrypt.hashSync(DISTRICT_PASSWORD, bcryptCost);
  const times = (count, make) => Array.from({ length: Math.ceil(count) }, (_, index) => make(index));
  const childIds = times(children, (index) => `c${index}`);
  return {
    schools: times(children / CHILDREN_PER_SCHOOL, (index) => ({
      ...school,
      id: `s${index}`,
      name: `School ${index}`,
    })),
    children: childIds.map((id, index) => ({
      id,
      schoolId: `s${Math.floor(index / CHILDREN_PER_SCHOOL)}`,
      firstName: `Child ${index}`,
      routine,
    })),
    accounts: times(children / perFamily, (index) => ({
      email: `parent${index}@example.org`,
      passwordHash,
      role: 'parent',
      childIds: childIds.slice(index * perFamily, (index + 1) * perFamily),
    })),
  };
}

/** The district's school days. Those `ahead` start two days on, so they stay open all through a run. */
export function districtDays({ schools: [school] }) {
  const all = datesFrom(school.firstDay, 366).filter((date) => hoursOn(school, date).open);
  return { all, ahead: all.filter((date) => Date.parse(date) > Date.now() + 86_400_000) };
}
