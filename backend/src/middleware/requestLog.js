import morgan from 'morgan';

/** One line per API call. It names the route, not the address asked for, which can hold anything. */
export const requestLog = (log) =>
  morgan(
    (tokens, request, response) =>
      [
        request.method,
        `/api${request.route?.path ?? '/?'}`,
        tokens.status(request, response) ?? 'dropped',
        `${tokens['total-time'](request, response, 1) ?? '-'} ms`,
      ].join(' '),
    {
      stream: { write: (line) => log(line.trimEnd()) },
      skip: (request) => request.route?.path === '/health',
    },
  );
