/** Query strings hold positions, and database errors quote the values of rows, so neither is kept. */
export const loggerOptions = (config, stream) => ({
  level: config.logLevel,
  stream,
  serializers: {
    req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
    err: function describe(error) {
      const cause = error.cause instanceof Error ? describe(error.cause) : undefined;
      return { type: error.name, code: error.code, stack: error.stack, cause };
    },
  },
});
