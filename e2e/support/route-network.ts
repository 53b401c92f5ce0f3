import { buildGraph } from "@/domain/journeys";
import { BUNDLED_RATE_TABLE } from "@/domain/money";

/** Returns the published catalog's route network and its graph. */
export async function fetchRouteNetwork() {
  const network = await (await fetch(`${process.env.API_URL}/content/routes`)).json();
  return { network, graph: buildGraph(network, BUNDLED_RATE_TABLE) };
}
