import type { Clock } from "@/core/clock";
import type { RandomSource } from "@/core/random";
import {
  createCode,
  createUniqueNickname,
  DEFAULT_HOST_NICKNAME,
  getNicknameError,
  MAX_PARTICIPANT_COUNT,
  normalizeCode,
  type ClientMessage,
  type ErrorReason,
} from "@/domain/live";

import type { Connection } from "./connection";
import { ATTEMPT_RATE, MAX_ROOM_COUNT } from "./limits";
import { RateLimiter } from "./rateLimiter";
import { Room } from "./room";
import { Seat } from "./seat";

/** Over 128 bits. */
const TOKEN_LENGTH = 32;

export interface Membership {
  readonly room: Room;
  readonly seat: Seat;
}

type Admission = Membership | ErrorReason;

/** The open rooms by code, and the rules for entering one. */
export class RoomRegistry {
  readonly rooms = new Map<string, Room>();
  private readonly attemptLimiter: RateLimiter<string>;

  constructor(
    private readonly clock: Clock,
    private readonly random: RandomSource,
  ) {
    this.attemptLimiter = new RateLimiter(clock, ATTEMPT_RATE);
  }

  admitConnection(connection: Connection, message: ClientMessage): Admission {
    switch (message.type) {
      case "start":
        return this.openRoom(connection, message.nickname ?? DEFAULT_HOST_NICKNAME);
      case "join":
        return this.joinRoom(connection, normalizeCode(message.code), message.nickname);
      case "resume":
        return this.resumeSeat(connection, message);
      default:
        return "forbidden";
    }
  }

  private openRoom(connection: Connection, nickname: string): Admission {
    if (getNicknameError(nickname)) return "badNickname";
    if (this.rooms.size >= MAX_ROOM_COUNT) return "serverFull";
    if (!this.attemptLimiter.consumeQuota(connection.socket.address)) return "tooManyAttempts";

    let code = createCode(this.random);
    while (this.rooms.has(code)) code = createCode(this.random);
    const seat = new Seat(nickname.trim(), "host", createCode(this.random, TOKEN_LENGTH));
    const room = new Room(code, seat, this.clock, () => this.rooms.delete(code));
    this.rooms.set(code, room);
    room.addSeat(seat, connection);
    return { room, seat };
  }

  private joinRoom(connection: Connection, code: string, nickname: string): Admission {
    if (getNicknameError(nickname)) return "badNickname";
    // Checked before the lookup, so that a client past the limit learns nothing about `code`.
    if (this.attemptLimiter.isExhausted(connection.socket.address)) return "tooManyAttempts";
    const room = this.rooms.get(code);
    if (!room) {
      this.attemptLimiter.consumeQuota(connection.socket.address);
      return "unknownCode";
    }
    if (room.seats.length >= MAX_PARTICIPANT_COUNT) return "sessionFull";

    const takenNicknames = room.seats.map((seat) => seat.nickname);
    const uniqueNickname = createUniqueNickname(nickname, takenNicknames);
    const seat = new Seat(uniqueNickname, "guest", createCode(this.random, TOKEN_LENGTH));
    room.addSeat(seat, connection);
    return { room, seat };
  }

  private resumeSeat(
    connection: Connection,
    { code, token, lastSeq }: Extract<ClientMessage, { type: "resume" }>,
  ): Admission {
    const room = this.rooms.get(code);
    const seat = room?.seats.find((candidate) => candidate.token === token);
    // One reason for both cases, so that resuming cannot be used to test codes.
    if (!room || !seat) return "seatExpired";
    room.resumeSeat(seat, connection, lastSeq);
    return { room, seat };
  }
}
