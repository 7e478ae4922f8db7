import type { World } from './world';
import type { StandIn } from '../../../apps/server/test/support/stand-in';
import type { Reply } from '../src/ports';

const TIME_OUT_MS = 15_000;

/** A bad network in front of the real server. What is on its way still arrives if its sender is killed. */
export function badNetwork(world: World, server: StandIn) {
  async function deliver(request): Promise<Reply> {
    const reply = await server.app.inject({ method: 'POST', ...request });
    if (reply.statusCode >= 500) throw new Error(`${request.url} failed on the server: ${reply.body}`);
    return { status: reply.statusCode, body: reply.json() };
  }

  return (request) =>
    new Promise<Reply>((resolve, reject) => {
      const cancelTimeOut = world.after(TIME_OUT_MS, () => reject(new Error('Timed out')));
      const answer = (reply: Reply) =>
        world.after(world.below(200), () => {
          cancelTimeOut();
          resolve(reply);
        });
      const busy = () => ({
        status: world.pick([408, 429, 500, 502, 503]),
        body: { id: request.payload.id, code: 'server_error' },
      });

      if (world.happens('lost request', 0.08)) return;
      if (world.happens('login page', 0.05))
        return void answer({ status: 200, body: world.pick([undefined, { ok: true }]) });
      if (world.happens('5xx before the write', 0.05)) return void answer(busy());
      if (world.happens('duplicate', 0.08)) world.after(world.below(30_000), () => deliver(request));
      world.after(world.below(world.happens('delay', 0.08) ? 2 * TIME_OUT_MS : 200), async () => {
        const reply = await deliver(request);
        if (world.happens('lost reply', 0.1)) return;
        answer(world.happens('5xx after the write', 0.04) ? busy() : reply);
      });
    });
}
