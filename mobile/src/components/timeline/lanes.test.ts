import { packLanes, packLanesByRole } from "./lanes";

function buildItem(name: string, startDay: number, endDay: number, roleOnBoard = "crew") {
  const toTimestamp = (day: number) => new Date(Date.UTC(2027, 4, day, 12)).toISOString();
  return { name, roleOnBoard, start: toTimestamp(startDay), end: toTimestamp(endDay) };
}

function getNames(lanes: { name: string }[][]) {
  return lanes.map((lane) => lane.map((item) => item.name));
}

it("shares a lane between periods that only touch", () => {
  const lanes = packLanes([buildItem("relief", 10, 20), buildItem("leaver", 1, 10)]);

  expect(getNames(lanes)).toEqual([["leaver", "relief"]]);
});

it("separates overlapping periods", () => {
  const lanes = packLanes([buildItem("first", 1, 10), buildItem("second", 9, 20)]);

  expect(getNames(lanes)).toEqual([["first"], ["second"]]);
});

it("continues the lane of the person relieved when an earlier lane is free too", () => {
  const lanes = packLanes([
    buildItem("early leaver", 1, 5),
    buildItem("leaver", 2, 10),
    buildItem("relief", 10, 20),
  ]);

  expect(getNames(lanes)).toEqual([["early leaver"], ["leaver", "relief"]]);
});

it("compares instants, not the text of their offsets", () => {
  const lanes = packLanes([
    { name: "leaver", start: "2027-05-01T12:00:00+02:00", end: "2027-05-10T12:00:00+02:00" },
    { name: "relief", start: "2027-05-10T10:00:00Z", end: "2027-05-20T10:00:00Z" },
  ]);

  expect(lanes).toHaveLength(1);
});

it("puts captains in their own lanes above the crew", () => {
  const lanes = packLanesByRole([
    buildItem("crew", 1, 10),
    buildItem("captain", 10, 20, "captain"),
  ]);

  expect(getNames(lanes)).toEqual([["captain"], ["crew"]]);
});
