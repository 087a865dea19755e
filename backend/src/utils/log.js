/** An error's kind and stack frames. Its message is left out because it can quote a family's data. */
export const describeError = (error) =>
  [
    [error.name, error.code].filter(Boolean).join(' '),
    ...(error.stack ?? '')
      .replace(error.message, '')
      .split('\n')
      .filter((line) => line.startsWith('    at ')),
  ].join('\n');

let unwritten = '';

function writeLines() {
  process.stdout.write(unwritten);
  unwritten = '';
}

/** Lines that are logged together share one write. */
export function logToStdout(line) {
  if (!unwritten) setImmediate(writeLines);
  unwritten += `${new Date().toISOString()} ${line}\n`;
}
