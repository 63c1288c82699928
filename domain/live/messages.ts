import * as z from "zod/mini";

import {
  boardPayloadSchema,
  closePayloadSchema,
  nicknameSchema,
  presencePayloadSchema,
  rollPayloadSchema,
} from "./payloads";
import { CODE_LENGTH } from "./sessionCode";

const counterSchema = z.int().check(z.nonnegative());

export const clientMessageSchema = z.discriminatedUnion("type", [
  // Any string passes as a code or nickname here, because each has its own error reply.
  z.object({ type: z.literal("start"), nickname: z.optional(z.string()) }),
  z.object({ type: z.literal("join"), code: z.string(), nickname: z.string() }),
  z.object({
    type: z.literal("resume"),
    code: z.string(),
    token: z.string(),
    lastSeq: counterSchema,
  }),
  z.object({ type: z.literal("heartbeat"), lastSeq: counterSchema }),
  z.object({ type: z.literal("leave") }),
  z.object({ type: z.literal("roll"), id: counterSchema, payload: rollPayloadSchema }),
  // A null payload requests the latest board.
  z.object({
    type: z.literal("board"),
    id: counterSchema,
    payload: z.nullable(boardPayloadSchema),
  }),
]);

const errorReasonSchema = z.enum([
  "sessionFull",
  "unknownCode",
  "badNickname",
  "seatExpired",
  "serverFull",
  "tooManyAttempts",
  "tooManyMessages",
  "invalidMessage",
  "forbidden",
]);

const envelope = { from: nicknameSchema, seq: counterSchema, at: z.iso.datetime() };

const serverMessageSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("welcome"),
    code: z.string().check(z.length(CODE_LENGTH)),
    token: z.string(),
    nickname: nicknameSchema,
    lastId: counterSchema,
  }),
  z.object({ type: z.literal("heartbeat"), lastId: counterSchema }),
  z.object({ type: z.literal("error"), reason: errorReasonSchema }),
  z.object({ type: z.literal("roll"), ...envelope, payload: rollPayloadSchema }),
  z.object({ type: z.literal("board"), ...envelope, payload: boardPayloadSchema }),
  z.object({
    type: z.enum(["join", "leave", "presence"]),
    ...envelope,
    payload: presencePayloadSchema,
  }),
  z.object({ type: z.literal("close"), ...envelope, payload: closePayloadSchema }),
]);

export type ClientMessage = z.infer<typeof clientMessageSchema>;
export type ServerMessage = z.infer<typeof serverMessageSchema>;
export type ErrorReason = z.infer<typeof errorReasonSchema>;

/** The first message of a connection, which the server answers with a `Welcome` or an error. */
export type Handshake = Extract<ClientMessage, { type: "start" | "join" | "resume" }>;
export type Welcome = Extract<ServerMessage, { type: "welcome" }>;

/** Its `id` rises with each message of one seat. The server acknowledges it as `lastId`. */
export type PlayMessage = Extract<ClientMessage, { id: number }>;

/** Its `seq` rises with each message of one session. */
export type SessionMessage = Extract<ServerMessage, { seq: number }>;

/** A message before its sender numbers it. */
export type MessageBody<Message> = Message extends { type: string; payload: unknown }
  ? Pick<Message, "type" | "payload">
  : never;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns a function that parses a frame's text, or returns undefined if it fails `schema`. */
export function createMessageParser<Message>(schema: z.ZodMiniType<Message>) {
  return (text: string): Message | undefined => schema.safeParse(parseJson(text)).data;
}

export const parseServerMessage = createMessageParser(serverMessageSchema);
