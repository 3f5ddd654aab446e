import type { Phone } from '../support/phone';

/** Long enough for React to render a query's result and start the queries of new components. */
const IDLE_FRAME_COUNT = 4;

/**
 * A screen fills in as its queries resolve, so asserting that content is absent has to wait for all of them.
 * In the browser each SQLite call is a message to a worker. The function returned waits until none is pending.
 */
export async function trackDatabaseActivity({ page }: Phone) {
  const activityHandle = await page.evaluateHandle(() => {
    const activity = { pendingIds: new Set(), idleFrameCount: 0 };
    const handleResponse = ({ data }) => activity.pendingIds.delete(data.id);
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (request, options) {
      activity.pendingIds.add(request.id);
      activity.idleFrameCount = 0;
      this.addEventListener('message', handleResponse);
      postMessage.call(this, request, options);
    };
    return activity;
  });

  return () =>
    activityHandle.evaluate(async (activity, requiredFrameCount) => {
      activity.idleFrameCount = 0;
      while (activity.idleFrameCount < requiredFrameCount) {
        await new Promise(requestAnimationFrame);
        if (activity.pendingIds.size === 0) activity.idleFrameCount++;
      }
    }, IDLE_FRAME_COUNT);
}
