import type { Job } from "../job";
import { recentSearchesOf } from "./recentSearches";

export const catalogJobs: Job[] = [
  {
    name: "save recent searches",
    everySeconds: 1,
    run: (platform) => recentSearchesOf(platform).save(),
  },
];
