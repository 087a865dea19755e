import { PARENT, fixture, openSchool } from './school.js';

/** The example family's calls at 10:00 on Tuesday 9 March 2027 in New York, or at another `time`. */
export function exampleParent({ time = '2027-03-09T15:00Z', edit = () => {} } = {}) {
  const file = fixture('example-school');
  edit(file);
  const { platform } = openSchool(time, file);
  return Object.fromEntries(
    Object.entries(platform).map(([name, call]) => [name, (input) => call(PARENT, input)]),
  );
}
