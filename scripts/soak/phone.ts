import { setTimeout as sleep } from 'node:timers/promises';
import {
  createDevice,
  type Device,
  type RunningApp,
} from '../../apps/mobile/tests/unit/support/device';
import type { Dice } from './edits';
import { EMAIL, type SoakServer } from './server';

export interface World {
  server: SoakServer;
  dice: Dice;
  /** How many of each fault have been played. */
  faults: Map<string, number>;
  /** Bodies of pushes that the server has answered. */
  pushes: string[];
}

export function countFault({ faults }: World, name: string): void {
  faults.set(name, (faults.get(name) ?? 0) + 1);
}

/** A device whose network, clock and process all misbehave while `isStormy`. */
export class Phone {
  app!: RunningApp;
  skew = 0;
  isStormy = false;
  /** Kills the server while this phone's next push is on its way. */
  killsServer = false;
  private hasCrashed = false;
  private device: Device;

  constructor(private world: World) {
    const now = () => world.server.now + this.skew;
    this.device = createDevice({ server: 'http://soak.test', now, fetch: (r) => this.fetch(r) });
  }

  async signIn(): Promise<void> {
    await this.device.signIn(EMAIL, await this.world.server.requestCode());
    this.app = await this.device.start();
  }

  /** Everything in memory is lost; the disk and the keychain stay. */
  async restartIfCrashed(): Promise<void> {
    if (!this.hasCrashed) return;
    this.hasCrashed = false;
    this.app.stop();
    this.app = await this.device.start();
  }

  crash(): void {
    countFault(this.world, 'client restart');
    this.hasCrashed = true;
  }

  private async fetch(request: Request): Promise<Response> {
    const { server, dice, pushes } = this.world;
    const isPush = request.url.endsWith('/sync/push');
    const roll = this.isStormy ? dice(100) : 100;
    const cut = (fault: string) => {
      countFault(this.world, fault);
      return new TypeError('fetch failed');
    };
    if (this.hasCrashed) throw new TypeError('fetch failed');
    if (isPush && this.killsServer) {
      this.killsServer = false;
      countFault(this.world, 'kill -9');
      const reply = server.fetch(request);
      await Promise.allSettled([reply, sleep(dice(6)).then(() => server.kill())]);
      await server.start();
      return reply;
    }
    if (roll < 5) throw cut('dropped request');
    if (roll < 10) {
      countFault(this.world, '5xx, 408 or 429');
      return Response.json({}, { status: [500, 502, 503, 408, 429][roll - 5] });
    }
    if (roll < 15) {
      countFault(this.world, 'repeated request');
      await server.fetch(request.clone());
    }
    const body = isPush && (await request.clone().text());
    const reply = await server.fetch(request);
    if (reply.status === 401) countFault(this.world, 'expired token');
    if (body && reply.ok) pushes.push(body);
    if (roll >= 15 && roll < 23) throw cut('dropped reply');
    if (roll === 23) this.crash();
    return reply;
  }
}
