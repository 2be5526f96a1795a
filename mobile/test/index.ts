export { buildUser } from "./buildUser";
export { createPhoto } from "./createPhoto";
export {
  buildErrorResponse,
  buildPage,
  getRequests,
  mockApi,
  throwNetworkError,
  waitForAbort,
} from "./mockApi";
export { renderScreen, setOnline, setWideWindow, signInAs } from "./render";
