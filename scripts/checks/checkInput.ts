/** What the `check:*` commands share: a CSV file of cases, and the payloads of a running server. */
import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';
import * as v from 'valibot';

const SERVER_URL = process.env.BENCH_SERVER_URL ?? 'http://127.0.0.1:8080';

/** A cell that holds a number. */
export const numberCellSchema = v.pipe(
  v.string(),
  v.decimal('is not a number'),
  v.transform(Number),
);

/** The rows of the CSV file that is the command's argument. Throws when a row does not fit `rowSchema`. */
export function readCases<Row>(rowSchema: v.GenericSchema<unknown, Row>): Row[] {
  const [filePath] = process.argv.slice(2);
  if (!filePath) throw new Error(`Usage: npm run ${process.env.npm_lifecycle_event} -- FILE`);
  const records: unknown[] = parse(readFileSync(filePath), {
    columns: (headings: string[]) => headings.map((heading) => heading.toLowerCase()),
    bom: true,
    trim: true,
    skip_empty_lines: true,
  });
  if (records.length === 0) throw new Error(`${filePath} has no row below its header`);
  return records.map((record, index) => {
    const result = v.safeParse(rowSchema, record);
    if (result.success) return result.output;
    const [issue] = result.issues;
    const cause = issue.input === undefined ? 'is missing' : issue.message;
    throw new Error(`${filePath}, row ${index + 2}: column ${v.getDotPath(issue)} ${cause}`);
  });
}

/** The body of `GET path` from the server at BENCH_SERVER_URL. */
export async function downloadText(path: string): Promise<string> {
  const response = await fetch(new URL(path, SERVER_URL)).catch(() => {
    throw new Error(
      `No answer from BENCH_SERVER_URL=${SERVER_URL}: is \`stationfeed serve\` running?`,
    );
  });
  if (!response.ok) throw new Error(`GET ${response.url} returned status ${response.status}`);
  return response.text();
}

/** Exits with 1 when `check` resolves to false, or rejects: then it prints the cause in one line. */
export function runCheck(check: () => Promise<boolean>): void {
  void check()
    .catch((error: Error) => console.error(error.message))
    .then((hasPassed) => (process.exitCode = hasPassed ? 0 : 1));
}
