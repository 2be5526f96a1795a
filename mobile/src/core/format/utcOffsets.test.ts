import dayjs from "dayjs";
import timezone from "dayjs/plugin/timezone";
import utc from "dayjs/plugin/utc";

import { toZonedTime } from "./dates";

// The plugin is correct in Node, so it serves as the reference.
dayjs.extend(utc);
dayjs.extend(timezone);

const TIME_ZONES = ["Europe/Amsterdam", "Europe/London", "America/St_Johns", "Asia/Kathmandu"];
const CLOCK_CHANGE_DATES = ["2027-03-14", "2027-03-28", "2027-10-31", "2027-11-07"];
const LOCAL_TIMES = CLOCK_CHANGE_DATES.flatMap((date) =>
  Array.from({ length: 48 }, (_, index) =>
    dayjs
      .utc(date)
      .add(index * 30 + 7, "minute")
      .format("YYYY-MM-DDTHH:mm"),
  ),
);

afterEach(() => jest.restoreAllMocks());

it.each(TIME_ZONES)("converts instants around a clock change to %s", (timeZone) => {
  const instants = LOCAL_TIMES.map((time) => `${time}:30Z`);

  expect(instants.map((instant) => toZonedTime(instant, timeZone).format())).toEqual(
    instants.map((instant) => dayjs(instant).tz(timeZone).format()),
  );
});

it.each(TIME_ZONES)("resolves local times around a clock change in %s", (timeZone) => {
  expect(LOCAL_TIMES.map((time) => toZonedTime(time, timeZone).format())).toEqual(
    LOCAL_TIMES.map((time) => dayjs.tz(time, timeZone).format()),
  );
});

it("does not call formatToParts, whose part types are wrong on iOS", () => {
  const formatToParts = jest.spyOn(Intl.DateTimeFormat.prototype, "formatToParts");

  expect(toZonedTime("2027-01-25T07:45:00Z", "Europe/Vienna").format("HH:mm")).toBe("08:45");
  expect(formatToParts).not.toHaveBeenCalled();
});

it("returns an invalid date for text that is no date", () => {
  expect(toZonedTime("tomorrow").isValid()).toBe(false);
});
