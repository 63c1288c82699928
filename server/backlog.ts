import { MAX_BACKLOG_LENGTH } from "./limits";

/** The messages that one participant has not acknowledged, oldest first. */
export class Backlog {
  private readonly entries: { seq: number; text: string }[] = [];
  private totalLength = 0;

  addMessage(seq: number, text: string): void {
    this.entries.push({ seq, text });
    this.totalLength += text.length;
    while (this.totalLength > MAX_BACKLOG_LENGTH) this.removeOldest();
  }

  acknowledgeMessages(lastSeq: number): void {
    while (this.entries[0] && this.entries[0].seq <= lastSeq) this.removeOldest();
  }

  getTexts(): string[] {
    return this.entries.map((entry) => entry.text);
  }

  private removeOldest(): void {
    this.totalLength -= this.entries.shift()?.text.length ?? 0;
  }
}
