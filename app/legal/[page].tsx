import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { Pile } from "@/components/base/Pile";
import { Subhead } from "@/components/base/Subhead";
import { Words } from "@/components/base/Words";
import { Body } from "@/components/shell/Body";
import { GoHome } from "@/components/shell/GoHome";
import { SubPage } from "@/components/shell/SubPage";
import { LEGAL_PAGES } from "@/constants/legal";

export default function LegalRoute(): ReactElement {
  const page = LEGAL_PAGES.get(useLocalSearchParams<{ page: string }>().page);
  if (!page) return <GoHome />;
  return (
    <SubPage title={page.title}>
      <Body>
        {page.sections.map(({ heading, body }) => (
          <Pile key={heading} gap="xs">
            <Subhead>{heading}</Subhead>
            <Words tone="inkSoft">{body}</Words>
          </Pile>
        ))}
      </Body>
    </SubPage>
  );
}
