import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { LOOPBACK_HOST } from '../../../dev/stack/processes';

const runFile = promisify(execFile);

/** Node cannot sign a certificate, so this runs the generator that comes with Go. */
async function createCertificate() {
  const directory = await mkdtemp(path.join(tmpdir(), 'sahi-fuel-tls-'));
  try {
    const { stdout: goRoot } = await runFile('go', ['env', 'GOROOT']);
    const generator = path.join(goRoot.trim(), 'src/crypto/tls/generate_cert.go');
    await runFile('go', ['run', generator, '--host', LOOPBACK_HOST], { cwd: directory });
    return {
      cert: await readFile(path.join(directory, 'cert.pem')),
      key: await readFile(path.join(directory, 'key.pem')),
    };
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Terminates TLS on loopback and forwards to `upstreamPort`, as docs/operations.md prescribes. */
export async function startTlsProxy(upstreamPort: number) {
  const server = createServer(await createCertificate(), (incoming, outgoing) => {
    const headers = { ...incoming.headers, 'x-forwarded-for': incoming.socket.remoteAddress };
    const upstream = request(
      {
        host: LOOPBACK_HOST,
        port: upstreamPort,
        method: incoming.method,
        path: incoming.url,
        headers,
      },
      (response) => response.pipe(outgoing.writeHead(response.statusCode!, response.headers)),
    );
    incoming.pipe(upstream.on('error', () => outgoing.destroy()));
  }).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  return {
    url: `https://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
