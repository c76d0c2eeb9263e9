const EVERY_MS = 60_000;

/**
 * Runs each job, `async context => …`, once. Several processes may run one job at the same moment, so a job claims
 * its rows with a conditional write. One that fails is tried again next time and does not stop the others.
 */
export const runJobs = async (context, jobs) => {
  for (const job of jobs) {
    await job(context).catch(err =>
      context.log.error({ err, job: job.name }, 'a timed job failed'),
    );
  }
};

/** Runs the jobs now and then every minute. Returns a function that stops them and waits for a run under way. */
export const startJobs = (context, jobs) => {
  let running = null;
  const tick = () => {
    running ??= runJobs(context, jobs).finally(() => (running = null));
  };
  tick();
  const timer = setInterval(tick, EVERY_MS);
  return async () => {
    clearInterval(timer);
    await running;
  };
};
