import * as v from 'valibot';

import { createE20Block, type GroupedBlock } from '../stationIndex/stationIndex';
import { e20BlockSchema, e20HeaderSchema, type E20Header } from './e20Format';

/** Reads the first line of `GET /stations/e20`. Throws on corrupt input or an unknown format. */
export function parseE20Header(line: string): E20Header {
  return parseLine(e20HeaderSchema, line);
}

/** Reads one later line of `GET /stations/e20`. Throws on corrupt input. */
export function parseE20Block(line: string, header: E20Header): GroupedBlock {
  return createE20Block(parseLine(e20BlockSchema, line), header);
}

/** The message of `v.parse` does not name the invalid field. */
function parseLine<Output>(schema: v.GenericSchema<unknown, Output>, line: string): Output {
  const result = v.safeParse(schema, JSON.parse(line));
  if (!result.success) throw new Error(`Invalid E20 line: ${v.summarize(result.issues)}`);
  return result.output;
}
