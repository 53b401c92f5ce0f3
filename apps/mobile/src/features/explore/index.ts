export { ArticleScreen } from "./articles/ArticleScreen";
export { DestinationScreen } from "./destinations/DestinationScreen";
export { DestinationSearchScreen } from "./destinations/DestinationSearchScreen";
export { ExploreScreen } from "./ExploreScreen";
export { StoryScreen } from "./stories/StoryScreen";
