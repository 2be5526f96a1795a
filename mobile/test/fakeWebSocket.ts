import { act } from "@testing-library/react-native";

/** Stands in for the global `WebSocket`. A test plays the server through the `simulate` methods. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  sentMessages: unknown[] = [];
  isClosed = false;
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  send(text: string) {
    this.sentMessages.push(JSON.parse(text));
  }

  close() {
    this.isClosed = true;
  }

  simulateOpen() {
    this.onopen?.();
  }

  simulateMessage(message: object) {
    return act(async () => this.onmessage?.({ data: JSON.stringify(message) }));
  }

  simulateClose(code: number) {
    return act(async () => this.onclose?.({ code }));
  }
}

export function resetWebSockets() {
  FakeWebSocket.instances = [];
  globalThis.WebSocket = FakeWebSocket as unknown as typeof WebSocket;
}

export function getLatestSocket() {
  return FakeWebSocket.instances.at(-1) as FakeWebSocket;
}
