import Plane from "lucide-react-native/icons/plane";
import type { ReactElement } from "react";

import { Column } from "../../ui/Column";
import { Icon } from "../../ui/Icon";
import { Row } from "../../ui/Row";
import { Text } from "../../ui/Text";

export interface RouteEnd {
  code: string;
  city: string;
  time: string;
}

interface FlightRouteProps {
  from: RouteEnd;
  to: RouteEnd;
  duration?: string;
}

/** Both airports in large type, with their cities and local times. */
export function FlightRoute({ from, to, duration }: FlightRouteProps): ReactElement {
  return (
    <Column gap="xs">
      <Row>
        <Text variant="title" grow>
          {from.code}
        </Text>
        <Column align="center">
          <Icon icon={Plane} color="secondary" />
          {duration ? (
            <Text variant="tiny" color="secondary">
              {duration}
            </Text>
          ) : null}
        </Column>
        <Text variant="title" align="right" grow>
          {to.code}
        </Text>
      </Row>
      <Row align="flex-start">
        <RouteCaption {...from} align="left" />
        <RouteCaption {...to} align="right" />
      </Row>
    </Column>
  );
}

function RouteCaption({ city, time, align }: RouteEnd & { align: "left" | "right" }): ReactElement {
  return (
    <Text variant="caption" color="secondary" align={align} grow>
      {city}
      {city && time ? " · " : ""}
      <Text variant="captionStrong" tabular>
        {time}
      </Text>
    </Text>
  );
}
