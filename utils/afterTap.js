/** Keeps `work` that nobody sees out of the task that answers a tap. Gives a promise of its result. */
export const afterTap = (work) => new Promise((resolve) => setTimeout(resolve)).then(work);
