import { buildGraph } from "@/domain/journeys";
import { BUNDLED_RATE_TABLE } from "@/domain/money";
import { fetchContent } from "./catalog";

/** Returns the published catalog's route network and its graph. */
export async function fetchRouteNetwork() {
  const network = await fetchContent("routes");
  return { network, graph: buildGraph(network, BUNDLED_RATE_TABLE) };
}
