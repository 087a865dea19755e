/** An error's kind and stack frames. Its message is left out because it can quote a family's data. */
export const describeError = (error) =>
  [
    [error.name, error.code].filter(Boolean).join(' '),
    ...(error.stack ?? '')
      .replace(error.message, '')
      .split('\n')
      .filter((line) => line.startsWith('    at ')),
  ].join('\n');

export const logToStdout = (line) => process.stdout.write(`${new Date().toISOString()} ${line}\n`);
