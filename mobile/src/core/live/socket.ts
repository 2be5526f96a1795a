/** The websocket to the server: authentication, heartbeat and reconnection. */
import { getApiOrigin } from "../../platform/apiOrigin";
import type { Schemas } from "../api/client";
import { subscribeToResume } from "../offline/connectivity";

export type LiveMessage =
  | { kind: "ready" | "pong" }
  | { kind: "change"; resource: string; id: string | null }
  | { kind: "push"; notification: Schemas["Notification"] };

interface SocketHandlers {
  onMessage: (message: LiveMessage) => void;
  onUnauthorized: () => void;
}

const CLOSE_UNAUTHORIZED = 4401;
const HEARTBEAT_INTERVAL_MS = 25_000;
const INITIAL_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** Keeps a socket open until the returned function is called. */
export function openLiveSocket(
  token: string,
  { onMessage, onUnauthorized }: SocketHandlers,
): () => void {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;

  function replaceTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function disconnect(): void {
    clearTimeout(timer);
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    }
    socket = undefined;
  }

  // A dropped connection may send no close event, so a missing reply triggers a reconnect.
  function sendPing(): void {
    socket?.send(JSON.stringify({ kind: "ping" }));
    replaceTimer(connect, HEARTBEAT_INTERVAL_MS);
  }

  function handleMessage({ data }: MessageEvent<string>): void {
    reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
    replaceTimer(sendPing, HEARTBEAT_INTERVAL_MS);
    onMessage(JSON.parse(data));
  }

  function handleClose({ code }: CloseEvent): void {
    disconnect();
    if (code === CLOSE_UNAUTHORIZED) {
      onUnauthorized();
      return;
    }
    // The jitter spreads the reconnects of all devices after a server restart.
    replaceTimer(connect, reconnectDelayMs * (0.5 + Math.random() / 2));
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  function connect(): void {
    disconnect();
    socket = new WebSocket(`${getApiOrigin().replace(/^http/, "ws")}/api/live`);
    socket.onopen = () => socket?.send(JSON.stringify({ token }));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
    replaceTimer(connect, HEARTBEAT_INTERVAL_MS);
  }

  connect();
  // A suspended app misses events without noticing, so a resume always starts afresh.
  const unsubscribeFromResume = subscribeToResume(connect);

  return () => {
    unsubscribeFromResume();
    disconnect();
  };
}
