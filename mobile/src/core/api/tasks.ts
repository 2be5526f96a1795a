import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from "@tanstack/react-query";
import { useState } from "react";
import { z } from "zod";

import type { LocalFile } from "../../platform/localFile";
import { i18n } from "../i18n/i18n";
import { defineOutboxKind } from "../offline/outboxKind";
import { type Schemas, api, unwrap } from "./client";
import { useClientId } from "./clientId";
import { type CursorList, findListedRecord, useCursorList } from "./cursorList";
import { queryClient } from "./queryClient";
import type { ApiPath } from "./transport";
import { uploadFiles } from "./upload";

export type Task = Schemas["Task"];
export type TaskEvent = Schemas["TaskEvent"];
export type TaskStatus = Schemas["TaskStatusEnum"];
type TaskView = keyof typeof VIEW_QUERIES;

export interface TaskFilter {
  view: TaskView;
  vesselId?: string;
  /** The assignee. */
  userId?: string;
}

export interface TaskPhoto {
  id: string;
  path: ApiPath;
}

type TaskInput = Omit<Schemas["NewTaskRequest"], "photos"> & { photos: (LocalFile | TaskPhoto)[] };

const RESOURCE = "tasks";
const INVALIDATES_TASKS = { invalidates: [RESOURCE] };
const PAGE_SIZE = 25;
const VIEW_QUERIES = {
  unfinished: { isUnfinished: true },
  overdue: { isOverdue: true },
  inProgress: { status: "in_progress" },
  done: { status: "done" },
} as const;

export const workItemOutbox = defineOutboxKind({
  name: "work-item",
  path: "/api/tasks",
  fileField: "photos",
  invalidates: [RESOURCE],
  schema: z.object({
    vesselId: z.string(),
    title: z.string(),
    description: z.string(),
    reportedAt: z.string(),
  }),
  describe: ({ title }) => ({ title, subtitle: i18n.t("tasks:report.workItem") }),
  editRoute: "ReportWorkItem",
});

export type UnsentWorkItem = ReturnType<typeof workItemOutbox.useItems>[number];

export function useTasks({ view, vesselId, userId }: TaskFilter): CursorList<Task> {
  const query = { ...VIEW_QUERIES[view], vesselId, userId, pageSize: PAGE_SIZE };
  return useCursorList({
    queryKey: [RESOURCE, "list", query],
    fetchPage: (cursor) =>
      unwrap(api.GET("/api/tasks", { params: { query: { ...query, cursor } } })),
    meta: { dependsOn: ["vessels", "assignments"], persist: view === "unfinished" && !userId },
  });
}

/** Starts from the task's copy in a cached list, so that it opens at once and offline. */
export function useTask(id: string): UseQueryResult<Task> {
  return useQuery({
    queryKey: [RESOURCE, id],
    queryFn: () => unwrap(api.GET("/api/tasks/{id}", { params: { path: { id } } })),
    initialData: () => findListedRecord<Task>(RESOURCE, id),
    initialDataUpdatedAt: 0,
  });
}

export function useTaskEvents(id: string): UseQueryResult<TaskEvent[]> {
  return useQuery({
    queryKey: [RESOURCE, id, "events"],
    queryFn: async () =>
      (await unwrap(api.GET("/api/tasks/{id}/events", { params: { path: { id } } }))).events,
    meta: { persist: true },
  });
}

/**
 * Updates `task`, or creates one when it is undefined. Every step can be repeated, so a save that
 * fails halfway is completed by the next.
 */
export function useSaveTask(task: Task | undefined): UseMutationResult<unknown, Error, TaskInput> {
  const clientId = useClientId();
  // Only these can be removed: the user has not seen a photo that someone else adds meanwhile.
  const [offeredPhotos] = useState(() => (task ? listPhotos(task, "preview") : []));

  async function saveTask({ photos, ...fields }: TaskInput): Promise<unknown> {
    const files = { photos: photos.filter((photo) => "uri" in photo) };
    if (!task) return uploadFiles("/api/tasks", { ...fields, clientId }, files);

    const savedTask = await updateTask(task.id, fields);
    const keptIds = photos.flatMap((photo) => ("id" in photo ? [photo.id] : []));
    for (const { id } of listPhotos(savedTask, "preview")) {
      if (keptIds.includes(id) || !offeredPhotos.some((photo) => photo.id === id)) continue;
      await api.DELETE("/api/tasks/{id}/photos/{photo}", {
        params: { path: { id: task.id, photo: id } },
      });
    }
    if (files.photos.length === 0) return savedTask;
    return uploadFiles(`/api/tasks/${task.id}/photos`, { clientId }, files);
  }

  return useMutation({ mutationFn: saveTask, meta: INVALIDATES_TASKS });
}

function updateTask(id: string, body: Schemas["PatchedTaskRequest"]): Promise<Task> {
  return unwrap(api.PATCH("/api/tasks/{id}", { params: { path: { id } }, body }));
}

export function useSetTaskStatus(): UseMutationResult<
  Task,
  Error,
  { task: Task; status: TaskStatus }
> {
  return useMutation({
    mutationFn: ({ task, status }) => updateTask(task.id, { status, updatedAt: task.updatedAt }),
    // The next edit must carry the new `updatedAt`, also before the refetch ends.
    onSuccess: (task) => queryClient.setQueryData([RESOURCE, task.id], task),
    meta: INVALIDATES_TASKS,
  });
}

export function useDeleteTask(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => api.DELETE("/api/tasks/{id}", { params: { path: { id } } }),
    meta: INVALIDATES_TASKS,
  });
}

export function useAddComment(
  id: string,
): UseMutationResult<TaskEvent, Error, Schemas["TaskEventRequest"]> {
  return useMutation({
    mutationFn: (body) =>
      unwrap(api.POST("/api/tasks/{id}/comments", { params: { path: { id } }, body })),
    meta: INVALIDATES_TASKS,
  });
}

/** The API lists each photo as its path, which ends in the photo's id. */
export function listPhotos(task: Task, variant: "thumbnail" | "preview"): TaskPhoto[] {
  return task.photos.map((path) => {
    const id = path.slice(path.lastIndexOf("/") + 1);
    return { id, path: `/api/tasks/${task.id}/photos/${id}?variant=${variant}` };
  });
}
