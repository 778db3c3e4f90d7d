// A phone has every screen at hand. A browser fetches them after its first page.
export { Home as LazyHome } from "./Home";
