const REFUSALS = {
  409: { code: 'just_taken', message: 'Just taken — pick another' },
  403: { code: 'forbidden', message: "You can't do that. Please contact your workplace team." },
  500: { code: 'server_error', message: 'Something went wrong on our side. Try again.' },
};

const HANG_MS = 60_000;

/** Makes the next calls to a path fail, before the real server sees them. */
export function createFaultSwitch() {
  const faults = new Map();
  return {
    set: ({ path, ...fault }) => void faults.set(path, fault),
    clear: () => faults.clear(),
    intercept(request, response, next) {
      const fault = faults.get(request.path);
      if (!fault?.times || (fault.method && fault.method !== request.method)) return next();
      fault.times -= 1;
      if (fault.reply === 'timeout') return setTimeout(() => response.destroy(), HANG_MS).unref();
      return response.status(fault.reply).json({ error: REFUSALS[fault.reply] });
    },
  };
}
