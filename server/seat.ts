import type { Role } from "@/domain/live";

import { Backlog } from "./backlog";
import type { Connection } from "./connection";

/** A participant's membership of a room, which outlives any one connection. */
export class Seat {
  connection: Connection | null = null;
  /** The highest `PlayMessage.id` that was accepted from this seat. */
  lastId = 0;
  readonly backlog = new Backlog();
  cancelExpiry = () => {};

  constructor(
    readonly nickname: string,
    readonly role: Role,
    /** The secret that resumes this seat. */
    readonly token: string,
  ) {}

  /** Closes the previous connection, and cancels the expiry of a disconnected seat. */
  replaceConnection(connection: Connection | null): void {
    const previousConnection = this.connection;
    this.connection = connection;
    this.cancelExpiry();
    previousConnection?.close();
  }
}
