import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { pick } from 'es-toolkit';
import { decodeJwt, SignJWT } from 'jose';
import { SERVER_COUNT } from './cluster';

/**
 * One phone's network: a loopback HTTP proxy in front of the cluster's servers. It emits
 * `syncReply` with the outcomes of every `POST /sync`, including those that the phone never gets.
 */
export class Gateway extends EventEmitter {
  serverIndex = 0;
  /** While set, requests carry an expired copy of the access token. A token refresh clears it. */
  isTokenExpired = false;
  /** Each handles one of the next requests. It returns the reply, or nothing to reset the socket. */
  interceptors = [];

  constructor(private readonly cluster) {
    super();
  }

  async start() {
    this.listener = createServer((incoming, outgoing) =>
      this.handleRequest(incoming, outgoing).catch(() => outgoing.destroy()),
    );
    await once(this.listener.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${this.listener.address().port}`;
    return this;
  }

  stop() {
    this.listener.close();
    this.listener.closeAllConnections();
  }

  forward = request => this.send(request, this.serverIndex);

  forwardToOtherServer = request => this.send(request, (this.serverIndex + 1) % SERVER_COUNT);

  /** Starts `runTransfer` and withholds its first reply. The returned function lets it finish. */
  async holdReply(runTransfer) {
    const events = new EventEmitter();
    const [held, released] = [once(events, 'held'), once(events, 'released')];
    this.interceptors = [
      request =>
        this.forward(request).finally(() => {
          events.emit('held');
          return released;
        }),
    ];
    const transfer = runTransfer();
    await Promise.race([held, transfer]);
    this.interceptors = [];
    return () => {
      events.emit('released');
      return transfer;
    };
  }

  private async send({ path, ...options }, serverIndex) {
    const response = await fetch(this.cluster.servers[serverIndex].url + path, options);
    const { status } = response;
    const body = Buffer.from(await response.arrayBuffer());
    if (status === 500) {
      this.emit('serverError', `${options.method} ${path}`);
    } else if (status === 200 && path === '/sync') {
      this.emit('syncReply', JSON.parse(body).outcomes);
    }
    return { status, body, contentType: response.headers.get('content-type') ?? '' };
  }

  private async handleRequest(incoming, outgoing) {
    const { method, url: path } = incoming;
    const headers = pick(incoming.headers, ['authorization', 'content-type']);
    if (this.isTokenExpired && headers.authorization) {
      headers.authorization = `Bearer ${await this.signExpiredToken(headers.authorization)}`;
    }
    const body = method === 'GET' ? undefined : await buffer(incoming);
    const interceptor = this.interceptors.shift() ?? this.forward;
    const reply = await interceptor({ method, path, headers, body });
    if (!reply) {
      outgoing.destroy();
      return;
    }
    if (path === '/auth/refresh' && reply.status === 200) {
      this.isTokenExpired = false;
    }
    outgoing.writeHead(reply.status, { 'content-type': reply.contentType }).end(reply.body);
  }

  private signExpiredToken(authorization) {
    return new SignJWT(decodeJwt(authorization.replace('Bearer ', '')))
      .setProtectedHeader({ alg: 'HS256' })
      .setExpirationTime('1 minute ago')
      .sign(Buffer.from(this.cluster.environment.JWT_SECRET));
  }
}
