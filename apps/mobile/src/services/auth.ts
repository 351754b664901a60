import {
  doneResponseSchema,
  invitationPreviewSchema,
  sessionResponseSchema,
} from "@plumbmark/shared";
import type {
  AcceptInvitationRequest,
  InvitationPreview,
  LoginRequest,
  ResetPasswordRequest,
  SessionResponse,
} from "@plumbmark/shared";
import type { z } from "zod";
import { openDatabase, type Database } from "../db/database";
import type { CoreDevice, Stop } from "../device";
import { createAccount, type Account } from "./account";
import { readAnswer, sendJson } from "./http";
import { createSession, readStoredTokens, storeTokens, type Session } from "./session";
import { createSignal, type Signal } from "./signal";

export type AuthState =
  | { phase: "starting" }
  | { phase: "signedOut"; hasExpired: boolean }
  | { phase: "signedIn"; account: Account };

/** Who is signed in on this phone, and the ways to change that. */
export interface Auth {
  state: Signal<AuthState>;
  /** Opens the stored session, if there is one and it isn't open yet. It needs no signal. */
  restore(): Promise<void>;
  signIn(request: LoginRequest): Promise<Account>;
  previewInvitation(token: string): Promise<InvitationPreview>;
  acceptInvitation(request: AcceptInvitationRequest): Promise<Account>;
  forgotPassword(email: string): Promise<unknown>;
  resetPassword(request: ResetPasswordRequest): Promise<Account>;
  /** Unsent work stays on the phone for that person's next sign-in. */
  signOut(): Promise<void>;
}

export function createAuth(device: CoreDevice): Auth {
  const state = createSignal<AuthState>({ phase: "starting" });
  const databases = new Map<string, Database>();
  let session: Session | undefined;
  let stopSync: Stop | undefined;
  let restoring: Promise<void> | undefined;

  async function post<Value>(path: string, body: object, schema: z.ZodType<Value>): Promise<Value> {
    return readAnswer(schema, await sendJson(device, path, body));
  }

  function leave(hasExpired: boolean): void {
    stopSync?.();
    device.crashReporter.tagUser(null);
    state.set({ phase: "signedOut", hasExpired });
  }

  async function enter(tokens: SessionResponse): Promise<Account> {
    const { id } = tokens.user;
    const database = databases.get(id) ?? (await openDatabase(await device.openSqlite(`${id}.db`)));
    databases.set(id, database);

    session = createSession(device, tokens, () => leave(true));
    const account = createAccount(device, session, database);
    stopSync = account.sync.start();
    device.crashReporter.tagUser(id);
    state.set({ phase: "signedIn", account });
    return account;
  }

  async function enterStored(): Promise<void> {
    const tokens = await readStoredTokens(device);
    if (tokens) await enter(tokens);
    else leave(false);
  }

  async function signInBy(path: string, request: object): Promise<Account> {
    const tokens = await post(path, request, sessionResponseSchema);
    stopSync?.();
    await session?.end();
    await storeTokens(device, tokens);
    return enter(tokens);
  }

  return {
    state,
    async restore() {
      if (state.get().phase === "signedIn") return;
      restoring ??= enterStored().finally(() => (restoring = undefined));
      await restoring;
    },
    signIn: (request) => signInBy("/auth/login", request),
    previewInvitation: (token) => post("/auth/invite/preview", { token }, invitationPreviewSchema),
    acceptInvitation: (request) => signInBy("/auth/invite/accept", request),
    forgotPassword: (email) => post("/auth/password/forgot", { email }, doneResponseSchema),
    resetPassword: (request) => signInBy("/auth/password/reset", request),
    async signOut() {
      await session?.end();
      leave(false);
    },
  };
}
