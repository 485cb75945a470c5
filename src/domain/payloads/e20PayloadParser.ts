import type { E20Header } from './e20Format';
import { parseE20Block, parseE20Header } from './e20Parser';
import type { GroupedBlock } from '../stationIndex/stationIndex';

/** Reads the lines of `GET /stations/e20` in order, and checks them against the header's counts. */
export class E20PayloadParser {
  private header: E20Header | null = null;
  private readonly blocks: GroupedBlock[] = [];

  /** Throws on a corrupt line, and on a block that the header does not count. */
  parseLine(line: string): void {
    if (!this.header) {
      this.header = parseE20Header(line);
      return;
    }
    if (this.blocks.length === this.header.blockCount) {
      throw new Error(`E20 payload exceeds its blockCount of ${this.header.blockCount}`);
    }
    this.blocks.push(parseE20Block(line, this.header));
  }

  /** Throws unless the lines parsed so far are a complete payload with at least one station. */
  getPayload(): { header: E20Header; blocks: GroupedBlock[] } {
    const { header, blocks } = this;
    const stationCount = blocks.reduce((total, { block }) => total + block.count, 0);
    const isComplete = blocks.length === header?.blockCount && stationCount === header.stationCount;
    if (!isComplete || stationCount === 0) {
      throw new Error(`E20 payload is incomplete: ${stationCount} stations`);
    }
    return { header, blocks };
  }
}
