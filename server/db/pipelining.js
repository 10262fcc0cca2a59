// Waking PostgreSQL, and being woken by it, costs more than a small query does. So queries that are
// ready together go down one connection in one write. Each still runs by itself, in order.
import { Socket } from 'node:net';

/** pg corks its socket around each query. This one stays corked for any that follow at once. */
class GatheringSocket extends Socket {
  uncork() {
    process.nextTick(() => super.uncork());
  }
}

export const PIPELINED = { pipeline: true, stream: () => new GatheringSocket() };

/** A client for which the queries of one turn of the event loop share a connection from `pool`. */
export function sharingConnections(pool) {
  let gathering;

  async function connect(turn) {
    await new Promise(setImmediate);
    gathering = undefined;
    return (turn.client = await pool.connect());
  }

  return {
    async query(config, values) {
      const turn = (gathering ??= { unanswered: 0 });
      turn.unanswered += 1;
      try {
        const client = await (turn.connecting ??= connect(turn));
        return await client.query(config, values);
      } catch (error) {
        turn.error = error;
        throw error;
      } finally {
        turn.unanswered -= 1;
        if (turn.unanswered === 0) turn.client?.release(turn.error);
      }
    },
  };
}
