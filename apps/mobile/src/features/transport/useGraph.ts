import { useMemo } from "react";

import { useRateTable, type RouteNetwork } from "@/data/content";
import { buildGraph, type Graph } from "@/domain/journeys";

export function useGraph(network: RouteNetwork): Graph {
  const rateTable = useRateTable();
  return useMemo(() => buildGraph(network, rateTable), [network, rateTable]);
}
