import type { SocketAddress, Sockets } from '@/device/sockets';
import { PlayerError } from '@/player/player-error';

import { HttpConnection } from './http-connection';

const CONNECT_TIMEOUT_MS = 4000;
const MAX_IDLE_CONNECTIONS = 4;

interface IdleConnection {
  connection: HttpConnection;
  idleSinceMs: number;
}

export interface Lease {
  connection: HttpConnection;
  /** The player may have closed a reused connection without our knowing yet. */
  isReused: boolean;
}

interface Waiter {
  resolve(lease: Lease): void;
  reject(error: PlayerError): void;
}

/**
 * The kept-alive connections to one address. It opens one connection at a time, because the phone's
 * socket library has two connect threads and stalled connects would block every other address.
 */
export class ConnectionPool {
  private readonly leased = new Set<HttpConnection>();
  /** Oldest first. */
  private idle: IdleConnection[] = [];
  private readonly waiters: Waiter[] = [];
  private isConnecting = false;
  private isClosed = false;

  constructor(
    private readonly sockets: Sockets,
    private readonly address: SocketAddress,
  ) {}

  /** Takes a connection that has been idle for less than `maxIdleMs`, or waits for a new one. */
  acquireConnection(maxIdleMs: number): Promise<Lease> {
    return new Promise((resolve, reject) => {
      if (this.isClosed) return reject(createClosedError());
      this.idle = this.idle.filter(({ connection }) => connection.isOpen);
      const newest = this.idle.at(-1);
      if (newest && Date.now() - newest.idleSinceMs < maxIdleMs) {
        this.idle.pop();
        this.leased.add(newest.connection);
        return resolve({ connection: newest.connection, isReused: true });
      }
      this.waiters.push({ resolve, reject });
      if (!this.isConnecting) void this.connectForWaiters();
    });
  }

  releaseConnection(connection: HttpConnection): void {
    this.leased.delete(connection);
    if (connection.isOpen) this.offerConnection({ connection, isReused: true });
  }

  closeIdleConnections(): void {
    for (const { connection } of this.idle.splice(0)) connection.close();
  }

  close(): void {
    this.isClosed = true;
    this.closeIdleConnections();
    for (const connection of this.leased) connection.close();
    this.rejectWaiters(createClosedError());
  }

  private offerConnection(lease: Lease): void {
    if (this.isClosed) return lease.connection.close();
    const waiter = this.waiters.shift();
    if (waiter) {
      this.leased.add(lease.connection);
      return waiter.resolve(lease);
    }
    this.idle.push({ connection: lease.connection, idleSinceMs: Date.now() });
    if (this.idle.length > MAX_IDLE_CONNECTIONS) this.idle.shift()?.connection.close();
  }

  private async connectForWaiters(): Promise<void> {
    this.isConnecting = true;
    try {
      while (this.waiters.length > 0) {
        const socket = await this.sockets.connect(this.address, CONNECT_TIMEOUT_MS);
        this.offerConnection({ connection: new HttpConnection(socket), isReused: false });
      }
    } catch (cause) {
      this.rejectWaiters(new PlayerError('unreachable', 'Cannot connect to the player', { cause }));
    } finally {
      this.isConnecting = false;
    }
  }

  private rejectWaiters(error: PlayerError): void {
    for (const waiter of this.waiters.splice(0)) waiter.reject(error);
  }
}

function createClosedError(): PlayerError {
  return new PlayerError('cancelled', 'The connection pool is closed');
}
