import pino from 'pino';

// A database error quotes the offending values in its message and details, and those may be somebody's words.
const quotesValues = (error) => /^2[23]\w{3}$/.test(error.code);

const describe = (error) => ({
  type: error.name,
  code: error.code,
  message: quotesValues(error)
    ? `The database refused a value (${error.constraint ?? 'no constraint'}).`
    : error.message,
  stack: error.stack?.split('\n').filter((line) => /^\s+at /.test(line)),
});

/** Requests are logged by route pattern alone: a URL may hold a search or a sign-in code. */
export const createLog = (level, stream = process.stderr) =>
  pino(
    {
      level,
      base: undefined,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: {
        err: describe,
        req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
        res: (reply) => ({ status: reply.statusCode }),
      },
    },
    stream,
  );
