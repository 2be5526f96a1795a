import { z } from "zod";

import { defineOutboxKind } from "../src/core/offline/outboxKind";

/** An outbox kind for tests of the mechanism itself. It posts to /api/tasks. */
export const testOutbox = defineOutboxKind({
  name: "test",
  path: "/api/tasks",
  fileField: "photos",
  invalidates: ["tasks"],
  schema: z.object({ title: z.string() }),
  describe: ({ title }) => ({ title }),
  editRoute: "Notifications",
});
