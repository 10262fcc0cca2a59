/** Gives a function that starts each piece of work once the one before has settled, either way. */
export function oneAtATime() {
  let last = Promise.resolve();
  return (work) => {
    const turn = last.then(work);
    last = turn.catch(() => {});
    return turn;
  };
}
