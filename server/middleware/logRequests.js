/** Logs the route's pattern and never the address, which can hold a search or a secret. */
export const logRequests = (logger) => (request, response, next) => {
  const started = performance.now();
  response.on('finish', () =>
    logger.info(
      {
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        ms: Math.round(performance.now() - started),
        userId: response.locals.userId,
      },
      'request',
    ),
  );
  next();
};
