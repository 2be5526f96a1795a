import type { ReactElement } from "react";
import { View } from "react-native";

import type { Bar } from "./bar";
import { DraggableBar } from "./DraggableBar";
import { TimelineBar } from "./TimelineBar";
import { useTimeline } from "./TimelineViewport";

export function TimelineLanes({ lanes }: { lanes: readonly Bar[][] }): ReactElement {
  const { laneHeight } = useTimeline();
  return (
    <View>
      {lanes.map((bars, laneIndex) => (
        <View key={laneIndex} style={{ height: laneHeight }}>
          {bars.map((bar) =>
            bar.onDrop ? (
              <DraggableBar key={bar.key} bar={bar} />
            ) : (
              <TimelineBar key={bar.key} bar={bar} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}
