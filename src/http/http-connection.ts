import type { TcpConnection } from '@/device/sockets';
import { PlayerError } from '@/player/player-error';

import { createResponseParser, type HttpResponse, type ResponseParser } from './response-parser';

export interface Exchange {
  requestBytes: Uint8Array;
  maxBodyBytes: number;
  /** Called for each received chunk. */
  onProgress(): void;
}

interface PendingExchange {
  parser: ResponseParser;
  onProgress(): void;
  resolve(response: HttpResponse): void;
  reject(error: unknown): void;
}

/** One TCP connection that carries one request at a time. */
export class HttpConnection {
  isOpen = true;
  private pending: PendingExchange | undefined;

  constructor(private readonly socket: TcpConnection) {
    socket.onData((chunk) => this.handleData(chunk));
    socket.onClose(() => this.handleClose());
  }

  sendRequest({ requestBytes, maxBodyBytes, onProgress }: Exchange): Promise<HttpResponse> {
    return new Promise((resolve, reject) => {
      this.pending = { parser: createResponseParser(maxBodyBytes), onProgress, resolve, reject };
      if (this.isOpen) this.socket.write(requestBytes);
      else this.handleClose();
    });
  }

  /** Rejects the pending request, if any, with `error`. */
  close(error: unknown = new PlayerError('cancelled', 'The connection was closed locally')): void {
    this.isOpen = false;
    this.takePending()?.reject(error);
    this.socket.close();
  }

  private takePending(): PendingExchange | undefined {
    const { pending } = this;
    this.pending = undefined;
    return pending;
  }

  private handleData(chunk: Uint8Array): void {
    // Unsolicited bytes would be read as the reply to the next request.
    if (!this.pending) return this.close();
    try {
      this.pending.onProgress();
      const response = this.pending.parser.parseChunk(chunk);
      if (!response) return;
      this.takePending()?.resolve(response);
      if (!response.isKeepAlive) this.close();
    } catch (error) {
      this.close(error);
    }
  }

  private handleClose(): void {
    this.isOpen = false;
    const pending = this.takePending();
    try {
      pending?.resolve(pending.parser.parseEnd());
    } catch (error) {
      pending?.reject(error);
    }
  }
}
