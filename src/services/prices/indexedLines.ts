import sortedIndex from 'es-toolkit/compat/sortedIndex';

/** Random access to newline-prefixed lines without allocating a string per line. */
export class IndexedLines {
  /** The offset of each line's leading newline, followed by the text's length. */
  private readonly offsets: number[] = [];

  constructor(private readonly text: string) {
    for (let offset = text.indexOf('\n'); offset >= 0; offset = text.indexOf('\n', offset + 1)) {
      this.offsets.push(offset);
    }
    this.offsets.push(text.length);
  }

  getLine(lineIndex: number): string {
    return this.text.slice(this.getOffset(lineIndex) + 1, this.getOffset(lineIndex + 1));
  }

  /**
   * The indexes of the first `limit` lines that contain every needle. Each needle in turn advances
   * `lineOffset` to the next line that contains it, until all agree on one line.
   */
  findLines(needles: string[], limit: number): number[] {
    const lineIndexes: number[] = [];
    let lineOffset = 0;
    let matchedCount = 0;
    for (let turn = 0; lineIndexes.length < limit; turn++) {
      const matchOffset = this.text.indexOf(needles[turn % needles.length] ?? '\n', lineOffset);
      if (matchOffset < 0) {
        break;
      }
      const matchLineOffset = this.text.lastIndexOf('\n', matchOffset);
      matchedCount = matchLineOffset === lineOffset ? matchedCount + 1 : 1;
      lineOffset = matchLineOffset;
      if (matchedCount >= needles.length) {
        const lineIndex = sortedIndex(this.offsets, lineOffset);
        lineIndexes.push(lineIndex);
        lineOffset = this.getOffset(lineIndex + 1);
        matchedCount = 0;
      }
    }
    return lineIndexes;
  }

  private getOffset(lineIndex: number): number {
    return this.offsets[lineIndex] ?? this.text.length;
  }
}
