import type { ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';

import { generateOutlets } from '../../../dev/sample/generateOutlets';
import type { SampleOutlet } from '../../../dev/sample/sampleOutlet';
import { dropDatabase, getConfiguredDsn, replaceDatabaseName } from '../../../dev/stack/mysql';
import { findFreePort, LOOPBACK_HOST, stopProcess } from '../../../dev/stack/processes';
import {
  getServerUrl,
  importPostOffices,
  importRoads,
  importSampleOutlets,
  runStationfeed,
  type ServerSettings,
  startStationfeed,
} from '../../../dev/stack/stationfeed';

/** Names a database that does not exist yet, on the configured MySQL server. */
export function createUniqueDsn() {
  return replaceDatabaseName(
    getConfiguredDsn(),
    `sahifuel_browser_${randomBytes(8).toString('hex')}`,
  );
}

/** The real Go server on its own port and its own database. */
export class FeedServer {
  private child: ChildProcess | null = null;

  private constructor(readonly settings: ServerSettings) {}

  static async create(previewOrigin: string) {
    return new FeedServer({
      dsn: createUniqueDsn(),
      listenHost: LOOPBACK_HOST,
      port: await findFreePort(),
      previewOrigins: [previewOrigin],
    });
  }

  get url() {
    return getServerUrl(this.settings);
  }

  /** Creates the database and imports `datasetDirectory` with ROAD_DATA_FILE and POST_OFFICE_FILE, or else the samples. */
  async seed(datasetDirectory: string | null) {
    await this.runCommand('migrate');
    if (datasetDirectory) await this.runCommand('import', datasetDirectory);
    else await this.importOutlets(generateOutlets());
    await importRoads(this.settings, datasetDirectory ? process.env.ROAD_DATA_FILE : undefined);
    await importPostOffices(
      this.settings,
      datasetDirectory ? process.env.POST_OFFICE_FILE : undefined,
    );
  }

  /** Runs a `stationfeed` command on this database, and resolves to its standard output. */
  runCommand(...commandArguments: string[]) {
    return runStationfeed(this.settings, commandArguments);
  }

  /** To change a sample outlet, pass a copy with a lower `ageDays`: the newest capture wins. */
  importOutlets(outlets: SampleOutlet[]) {
    return importSampleOutlets(this.settings, outlets);
  }

  async start() {
    this.child = await startStationfeed(this.settings, 'ignore');
  }

  async stop() {
    if (this.child) await stopProcess(this.child);
  }

  async dispose() {
    await this.stop();
    await dropDatabase(this.settings.dsn);
  }
}
