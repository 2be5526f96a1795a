import { randomUUID } from "expo-crypto";
import { useMemo } from "react";
import type { z } from "zod";

import type { LocalFile } from "../../platform/localFile";
import type { paths } from "../api/schema";
import type { FormFields } from "../api/upload";
import type { StackParams } from "../navigation/params";
import { getSession } from "../session/session";
import { type OutboxItem, addOutboxItem, removeOutboxItem, useOutboxStore } from "./outboxStore";

interface ItemDescription {
  title: string;
  subtitle?: string;
}

interface OutboxKindOptions<Payload> {
  /** Stored with each item, so it must never change. */
  name: string;
  /** Receives the payload and `clientId` by POST. */
  path: keyof paths;
  /** The multipart part name of the item's files. */
  fileField?: string;
  invalidates: readonly string[];
  /** Must keep accepting the payloads that earlier releases stored. */
  schema: z.ZodType<Payload>;
  describe: (payload: Payload) => ItemDescription;
  /** Opened with the parameter `outboxItemId` to correct a failed item. */
  editRoute: keyof StackParams;
}

export type TypedOutboxItem<Payload> = Omit<OutboxItem, "payload"> & { payload: Payload };

export interface OutboxKind<Payload> {
  /** Resolves to the new item's id once it is stored on the device. */
  enqueue: (
    payload: Payload,
    options?: { files?: LocalFile[]; replacesId?: string },
  ) => Promise<string>;
  useItems: () => TypedOutboxItem<Payload>[];
}

const kindsByName = new Map<string, OutboxKindOptions<FormFields>>();

export function findOutboxKind(name: string): OutboxKindOptions<FormFields> | undefined {
  return kindsByName.get(name);
}

/** Registers a kind of write that works offline. Call it once, at module level. */
export function defineOutboxKind<Payload extends FormFields>(
  options: OutboxKindOptions<Payload>,
): OutboxKind<Payload> {
  const { name, schema, describe } = options;
  kindsByName.set(name, { ...options, describe: (payload) => describe(schema.parse(payload)) });

  return {
    async enqueue(payload, { files = [], replacesId } = {}) {
      const userId = getSession()?.user.id;
      if (!userId) throw new Error(`Cannot enqueue "${name}" without a session`);

      const id = randomUUID();
      const createdAt = Date.now();
      await addOutboxItem({
        id,
        userId,
        kind: name,
        createdAt,
        payload,
        files,
        status: "queued",
        errors: [],
      });
      if (replacesId) await removeOutboxItem(replacesId);
      return id;
    },

    useItems() {
      const items = useOutboxStore((state) => state.items);
      return useMemo(
        () =>
          items
            .filter((item) => item.kind === name)
            .map((item) => ({ ...item, payload: schema.parse(item.payload) })),
        [items],
      );
    },
  };
}
