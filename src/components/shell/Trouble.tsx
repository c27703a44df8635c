import type { ReactElement } from "react";
import { Card } from "../base/Card";
import { Icon } from "../base/Icon";
import { Subhead } from "../base/Subhead";
import { Words } from "../base/Words";

interface TroubleProps {
  title: string;
  message: string;
}

/** Takes the place of a page's content when there is none to show. */
export function Trouble({ title, message }: TroubleProps): ReactElement {
  return (
    <Card role="alert">
      <Icon name="danger" tone="danger" size={32} />
      <Subhead size="title">{title}</Subhead>
      <Words>{message}</Words>
    </Card>
  );
}
