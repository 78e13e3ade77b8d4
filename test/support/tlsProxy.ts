import { once } from 'node:events';
import { request } from 'node:http';
import { Agent, createServer } from 'node:https';
import axios from 'axios';
import selfsigned from 'selfsigned';

/** Terminates TLS in front of `serverUrl`, and reports each request as from `proxy.clientAddress`. */
export async function startTlsProxy(serverUrl) {
  const { private: key, cert } = selfsigned.generate([{ name: 'commonName', value: 'localhost' }], {
    keySize: 2048,
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  const listener = createServer({ key, cert }, (incoming, outgoing) => {
    const headers = {
      ...incoming.headers,
      'x-forwarded-for': proxy.clientAddress,
      'x-forwarded-proto': 'https',
    };
    incoming.pipe(
      request(serverUrl + incoming.url, { method: incoming.method, headers }, response =>
        response.pipe(outgoing.writeHead(response.statusCode, response.headers)),
      ),
    );
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  const proxy = {
    clientAddress: '192.0.2.1',
    client: axios.create({
      baseURL: `https://127.0.0.1:${listener.address().port}`,
      httpsAgent: new Agent({ ca: cert }),
      proxy: false,
      validateStatus: null,
    }),
    stop: () => listener.close().closeAllConnections(),
  };
  return proxy;
}
