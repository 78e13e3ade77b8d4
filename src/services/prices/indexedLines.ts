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

  /** The index of the first line from `startIndex` that contains `needle`, or -1. */
  findLine(needle: string, startIndex: number): number {
    const matchOffset = this.text.indexOf(needle, this.getOffset(startIndex));
    if (matchOffset < 0) {
      return -1;
    }
    let low = startIndex;
    let high = this.offsets.length - 1;
    while (high - low > 1) {
      const middle = Math.floor((low + high) / 2);
      if (this.getOffset(middle) <= matchOffset) {
        low = middle;
      } else {
        high = middle;
      }
    }
    return low;
  }

  private getOffset(lineIndex: number): number {
    return this.offsets[lineIndex] ?? this.text.length;
  }
}
