import type { ApiSchemas } from "../api";
import type { operations } from "../api/schema.generated";

export type BorderCrossing = ApiSchemas["BorderCrossing"];
export type ClassicRoute = ApiSchemas["ClassicRouteResponse"];
export type Country = ApiSchemas["CountryResponse"];
export type Credit = ApiSchemas["Credit"];
export type Destination = ApiSchemas["DestinationResponse"];
export type DestinationDetail = ApiSchemas["DestinationDetail"];
export type EmergencyNumber = ApiSchemas["EmergencyNumber"];
export type EntryRule = ApiSchemas["EntryRule"];
export type FeedItem = ApiSchemas["FeedItemResponse"];
export type FeedItemDetail = ApiSchemas["FeedItemDetail"];
export type Guide = ApiSchemas["GuideResponse"];
export type Holiday = ApiSchemas["Holiday"];
export type Pack = ApiSchemas["PackResponse"];
export type Photo = ApiSchemas["PhotoResponse"];
export type Phrase = ApiSchemas["Phrase"];
export type Place = ApiSchemas["PlaceResponse"];
export type PlaceDetail = ApiSchemas["PlaceDetail"];
export type PlaceResult = ApiSchemas["PlaceResult"];
export type Route = ApiSchemas["RouteResponse"];
export type RouteNetwork = ApiSchemas["NetworkResponse"];
export type Source = ApiSchemas["Source"];
export type Stop = ApiSchemas["StopResponse"];

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type ListParams<Name extends keyof operations> = Omit<
  NonNullable<operations[Name]["parameters"]["query"]>,
  "cursor"
>;

export type ClassicRouteParams = ListParams<"listClassicRoutes">;
export type DestinationSearchParams = ListParams<"listDestinations">;
export type FeedParams = ListParams<"listFeedItems">;
export type PlaceSearchParams = ListParams<"searchPlaces">;

/** All content on the phone: the downloaded packs merged with the cached responses. */
export interface SavedContent {
  countries: Country[];
  guides: Guide[];
  network: RouteNetwork;
  places: Place[];
  feedItems: FeedItem[];
  classicRoutes: ClassicRoute[];
  credits: Credit[];
  packCountries: string[];
  /** If false, `network` has only the routes that start or end in `packCountries`. */
  isNetworkComplete: boolean;
}
