import Wrench from "lucide-react-native/icons/wrench";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LastUpdated } from "../../components/LastUpdated";
import { QueryFallback } from "../../components/QueryView";
import { refetchActiveQueries } from "../../core/api/queryClient";
import { type Task, useTasks } from "../../core/api/tasks";
import { useAppNavigation } from "../../core/navigation/hooks";
import { useUrlState } from "../../core/navigation/useUrlState";
import { EmptyView } from "../../ui/EmptyView";
import { List } from "../../ui/List";
import { TaskCard, useTaskColumns } from "./TaskCard";
import { TaskFilters, taskFilterSchema } from "./TaskFilters";

interface TaskListProps {
  /** Leave it out for the whole fleet. */
  vesselId?: string;
  /** The button of the empty state, for a screen without a pinned one. */
  addAction?: { label: string; onPress: () => void };
}

/** The filtered tasks, as the body of a `ScreenFrame`. */
export function TaskList({ vesselId, addAction }: TaskListProps): ReactElement {
  const { t } = useTranslation("tasks");
  const navigation = useAppNavigation();
  const [chosenFilter, changeFilter] = useUrlState(taskFilterSchema);
  const filter = { ...chosenFilter, vesselId: vesselId ?? chosenFilter.vesselId };
  const query = useTasks(filter);
  const isFleetWide = vesselId === undefined;
  const columns = useTaskColumns(isFleetWide);
  const isFiltered = filter.userId !== undefined || filter.vesselId !== vesselId;
  const isDefaultView = filter.view === "unfinished" && !isFiltered;

  function openTask(task: Task): void {
    navigation.navigate("TaskDetail", { taskId: task.id });
  }

  return (
    <List
      items={query.data ?? []}
      getKey={(task) => task.id}
      renderItem={(task) => (
        <TaskCard task={task} showsVessel={isFleetWide} onPress={() => openTask(task)} />
      )}
      table={{ columns, onRowPress: openTask }}
      header={<TaskFilters filter={filter} offersVessels={isFleetWide} onChange={changeFilter} />}
      empty={
        <QueryFallback query={query}>
          <EmptyView
            icon={Wrench}
            title={isFiltered ? t("list.noMatch") : t(`list.empty.${filter.view}`)}
            message={isDefaultView ? t("list.emptyMessage") : undefined}
            action={isDefaultView ? addAction : undefined}
          />
        </QueryFallback>
      }
      end={<LastUpdated query={query} />}
      onRefresh={refetchActiveQueries}
      onEndReached={query.loadMore}
    />
  );
}
