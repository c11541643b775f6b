/** For work that nobody is waiting on, and that is tried again on the next change or launch. */
export const reportFailure = (work: string) => (error: unknown) => {
  console.warn(`Could not ${work}.`, error);
};
