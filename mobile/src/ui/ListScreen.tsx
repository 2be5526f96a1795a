import type { ReactElement } from "react";

import { List, type ListProps } from "./List";
import { ScreenFrame, type ScreenFrameProps } from "./ScreenFrame";

/** `children` are mounted beside the list, for the screen's sheets and dialogs. */
export function ListScreen<Item>({
  title,
  subtitle,
  onBack,
  actions,
  toolbar,
  banner,
  mainAction,
  footer,
  narrow,
  children,
  ...listProps
}: ScreenFrameProps & ListProps<Item>): ReactElement {
  return (
    <ScreenFrame
      {...{ title, subtitle, onBack, actions, toolbar, banner, mainAction, footer, narrow }}
    >
      <List {...listProps} />
      {children}
    </ScreenFrame>
  );
}
