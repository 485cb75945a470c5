import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

import { exportPreview } from '../../../dev/stack/expoCli';
import { assertMysqlReachable, getConfiguredDsn } from '../../../dev/stack/mysql';
import { LOOPBACK_HOST, PROJECT_ROOT } from '../../../dev/stack/processes';
import { buildStationfeed } from '../../../dev/stack/stationfeed';

const PREVIEW_DIRECTORY = path.join(PROJECT_ROOT, 'build/preview');

/** Builds the server and the preview, and serves the preview at PREVIEW_URL until the run ends. */
export default async function setUpRun() {
  await assertMysqlReachable(getConfiguredDsn());
  buildStationfeed();
  if (!process.env.REUSE_PREVIEW) exportPreview(PREVIEW_DIRECTORY);

  // `single` answers every route with index.html, so deep links load.
  const server = createServer(sirv(PREVIEW_DIRECTORY, { single: true })).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
  return () => void server.close();
}
