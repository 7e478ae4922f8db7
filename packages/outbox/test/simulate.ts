import { randomUUID } from 'node:crypto';

import { audit, type Intent } from './audit';
import { Device, type User } from './device';
import { badNetwork } from './network';
import { World } from './world';
import { createFactory } from '../../../apps/server/test/support/people';
import type { StandIn } from '../../../apps/server/test/support/stand-in';
import { canDiscard, canFix } from '../src/entry';
import { LONGEST_DELAY_MS } from '../src/lane';
import type { Ports } from '../src/ports';

const ACTIONS = 36;

/** A shift on three devices under every fault, then calm. Throws unless the promise was kept. */
export async function simulate(server: StandIn, seed: number, tamper = (ports: Ports) => ports) {
  const world = new World(seed);
  const factory = await createFactory(server);
  const { siteId, companyId, admin } = factory;
  const productIds = [(await factory.addProduct()).id, (await factory.addProduct({ name: 'Pail' })).id];
  const userOf = async (person): Promise<User> => ({
    author: { server: 'stand-in', userId: (await person.get('/me')).id, companyId },
    memberId: person.memberId,
    tokens: { ...person.tokens },
  });
  const owner = await userOf(admin);
  const storekeeper = await userOf(factory.subordinate);
  const leaver = await userOf(await factory.join('subordinate'));
  const users = [owner, storekeeper, leaver];

  const send = badNetwork(world, server);
  const devices = users.map((user, index) => new Device(world, send, user, index === 0 ? 2 : 1, tamper));
  const intents = new Map<string, Intent>();
  const uploadIds: string[] = [];
  let leaverRemoved = false;

  /** What a person means to record. Its mark is in the record, and stays the same when the entry is fixed. */
  function compose(mark: string, kind: Intent['kind']) {
    if (kind === 'movement') {
      const movement = {
        productId: world.pick(productIds),
        siteId,
        type: world.pick(['in', 'out']),
        quantity: 1 + world.below(9),
      };
      return { path: '/stock/movements', body: { ...movement, reason: 'Shift', reference: mark }, files: [] };
    }
    if (kind === 'comment')
      return { path: `/uploads/${uploadIds.at(-1)}/comments`, body: { text: mark }, files: [] };
    const files = Array.from({ length: 1 + world.below(2) }, () => ({
      id: randomUUID(),
      uri: 'picked',
      name: 'photo.png',
      mime: 'image/png',
      sizeBytes: 70,
    }));
    return {
      path: '/uploads',
      body: { siteId, comment: mark, photoPaths: files.map(({ id }) => id) },
      files,
    };
  }

  function save(device: Device, intent: Intent, replaces?: string) {
    const id = randomUUID();
    const { path, body, files } = compose(intent.mark, intent.kind);
    if (intent.kind === 'upload') uploadIds.push(id);
    const entry = {
      id,
      author: device.user.author,
      path,
      body: { id, ...body },
      files,
      note: intent.mark,
      replaces,
    };
    const tab = world.pick(device.tabs);
    for (let taps = world.happens('double tap', 0.15) ? 2 : 1; taps > 0; taps--) {
      tab.add(entry).then(
        () => (intent.saved = true),
        () => {},
      );
    }
  }

  function saveNew(device: Device) {
    const kind = world.pick<Intent['kind']>([
      'movement',
      'movement',
      'movement',
      'upload',
      uploadIds.length > 0 ? 'comment' : 'upload',
    ]);
    const intent = {
      mark: `entry ${intents.size}`,
      kind,
      memberId: device.user.memberId,
      device,
      saved: false,
      discarded: false,
    };
    intents.set(intent.mark, intent);
    save(device, intent);
  }

  function attend(device: Device) {
    const tab = world.pick(device.tabs);
    const entry = world.pick(
      tab.view.entries.filter((each) => each.author.userId === device.user.author.userId && canDiscard(each)),
    );
    if (!entry) return;
    const intent = intents.get(entry.note)!;
    if (canFix(entry) && world.happens('fix', 0.6)) return save(device, intent, entry.id);
    intent.discarded ||= world.happens('discard', 0.4);
    void (intent.discarded ? tab.discard(entry.id) : tab.retry(entry.id)).catch(() => {});
  }

  for (let action = 0; action < ACTIONS; action++) {
    const device = world.pick(devices);
    device.diskFull = world.random() < 0.08;
    if (world.random() < 0.08) {
      const { sessionId } = server.services.signer.verify(device.user.tokens.refreshToken, 'refresh')!;
      device.user.tokens.accessToken = server.services.signer.sign({ use: 'access', sessionId, until: 1 });
    }
    if (world.happens('shared phone', 0.08)) device.signIn(world.pick(users));
    if (!leaverRemoved && world.happens('removed member', 0.03)) {
      await admin.delete(`/members/${leaver.memberId}`);
      leaverRemoved = true;
    }
    if (world.random() < 0.7) saveNew(device);
    else attend(device);
    await world.runUntil(world.now + world.below(6000));
  }

  world.faulty = false;
  // Twice round: on a shared phone, one person's comment can wait for the next person's upload.
  for (const user of [...users, ...users]) {
    for (const device of devices) device.signIn(user);
    await world.runUntil(world.now + 5 * LONGEST_DELAY_MS);
  }
  return {
    ...(await audit(admin, [...intents.values()], leaverRemoved ? leaver.memberId : undefined)),
    ...world.faults,
  };
}
