export { buildUser } from "./buildUser";
export { createPhoto } from "./createPhoto";
export { errorResponse, getRequests, mockApi, networkFailure, noResponse, page } from "./mockApi";
export { renderScreen, setOnline, setWideWindow, signInAs } from "./render";
