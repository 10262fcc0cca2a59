/** The SMS interface, `send({ to, text })`, keeping what it gets in memory. */
export function createSmsCatcher() {
  const caught = [];
  return {
    send: async ({ to, text }) => void caught.unshift({ to, text }),
    /** Newest first. */
    textsTo: (to) => caught.filter((message) => !to || message.to === to),
  };
}
