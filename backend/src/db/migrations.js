import { FORMAT_1 } from './migrations/format1.js';
import { FORMAT_2 } from './migrations/format2.js';

// Step N takes a database from format N to N + 1. Add steps at the end; never edit a released one.
// A `record` is the row as JSON, exactly as core put it; the other columns are there to find it by.
export const MIGRATIONS = [FORMAT_1, FORMAT_2];
