import type { ReactNode } from "react";

import { QueryView, type QueryViewProps } from "../states/QueryView";
import { NotFoundScreen } from "./NotFoundScreen";
import { Screen } from "./Screen";

interface QueryScreenProps<Data> extends Omit<QueryViewProps<Data | null>, "children"> {
  children(data: Data): ReactNode;
}

/** `QueryView` for children that are a whole screen. Null data means that the record does not exist. */
export function QueryScreen<Data>({ query, skeleton, children }: QueryScreenProps<Data>): ReactNode {
  if (query.data === null) return <NotFoundScreen />;
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen testID="loading-screen" title="">
      <QueryView query={query} skeleton={skeleton}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
