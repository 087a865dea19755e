import { isTime } from '@school-pickup/core/calendar/clock';
import { SCHOOL_WEEKDAYS, isDate } from '@school-pickup/core/calendar/dates';
import { z } from 'zod';

export const DateText = z
  .string()
  .refine(isDate, 'must be a date written as YYYY-MM-DD')
  .meta({ id: 'Date', format: 'date', description: 'A date at the school, as YYYY-MM-DD.' });

export const TimeText = z
  .string()
  .refine(isTime, 'must be a 24-hour time written as HH:mm, like 08:30 or 14:00')
  .meta({ id: 'Time', description: "A time on the school's clock, as 24-hour HH:mm.", examples: ['14:30'] });

export const Weekday = z
  .literal(SCHOOL_WEEKDAYS, 'must be 1 (Monday) to 5 (Friday)')
  .meta({ id: 'Weekday', description: 'Monday is 1.' });

export const HOURS = {
  startTime: TimeText.nullish(),
  dismissalTime: TimeText.nullish(),
  cutoffTime: TimeText.nullish(),
  latestEarlyTime: TimeText.nullish(),
};
