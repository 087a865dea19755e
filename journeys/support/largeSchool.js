/** Adds buses to a school in a school file until it has `count` options. Every fourth has a long label. */
export function addBuses(school, count = 40) {
  for (let number = 100; school.options.length < count; number++) {
    const route = number % 4 ? '' : ', by Riverside Drive and the old mill to the Northgate community centre';
    school.options.push({
      id: `b${number}`,
      label: `Bus ${number}${route}`,
      kind: 'bus',
      supportsEarlyTime: false,
      supportsCarNumber: false,
    });
  }
}
