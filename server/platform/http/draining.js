const DEADLINE_MS = 10_000;
const IDLE_CHECK_MS = 100;

/**
 * Lets `app.close()` finish the requests under way and no more. Node closes only the connections that are idle at that
 * moment: one that was busy would be kept alive for over a minute, and a stalled upload for five.
 */
export const drainOnClose = app =>
  app.addHook('preClose', async () => {
    const { server } = app;
    const idle = setInterval(
      () => server.closeIdleConnections(),
      IDLE_CHECK_MS,
    );
    const deadline = setTimeout(
      () => server.closeAllConnections(),
      DEADLINE_MS,
    );
    [idle, deadline].forEach(timer => timer.unref());
    server.once('close', () => [idle, deadline].forEach(clearTimeout));
  });
