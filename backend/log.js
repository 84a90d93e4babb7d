import pino from 'pino';

// Database and mail errors quote the values that they choked on, so messages are left out.
const describeError = (error) => ({
  type: error.constructor.name,
  code: error.code,
  responseCode: error.responseCode,
  stack: error.stack
    ?.replace(error.message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '))
    .join('\n'),
});

export const createLog = (level, stream) =>
  pino(
    {
      level,
      base: undefined,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { err: describeError },
    },
    stream,
  );
