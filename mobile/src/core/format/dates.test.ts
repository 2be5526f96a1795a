import { i18n } from "../i18n/i18n";
import {
  addDays,
  countDaysBetween,
  formatDate,
  formatDateRange,
  formatDateTime,
  formatDuration,
  formatLongDate,
  formatRelativeDay,
  formatRelativeTime,
  formatWeekdayDate,
  setCompanyTimeZone,
  toTimestamp,
} from "./dates";

beforeEach(() => {
  jest.setSystemTime(new Date("2027-01-11T09:00:00Z"));
  setCompanyTimeZone("Europe/Amsterdam");
});

it("shows a timestamp in the company's time zone", () => {
  expect(formatDateTime("2027-01-17T23:30:00Z")).toBe("18 Jan, 00:30");
});

it("shows a timestamp in a given time zone", () => {
  expect(formatDateTime("2027-01-18T04:00:00Z", "Europe/Bucharest")).toBe("18 Jan, 06:00");
});

it.each(["Pacific/Honolulu", "Asia/Manila"])("does not shift a calendar date in %s", (timeZone) => {
  setCompanyTimeZone(timeZone);

  expect(formatDate("2027-05-01")).toBe("1 May");
});

it("adds the year to a date in another year", () => {
  expect(formatDate("2026-12-24")).toBe("24 Dec 2026");
});

it.each([
  ["en", "Monday 11 January"],
  ["nl", "maandag 11 januari"],
  ["de", "Montag, 11. Januar"],
])("writes a long date in %s", async (language, expected) => {
  await i18n.changeLanguage(language);

  expect(formatLongDate("2027-01-11")).toBe(expected);
});

it("abbreviates a Dutch weekday without a full stop", async () => {
  await i18n.changeLanguage("nl");

  expect(formatWeekdayDate("2027-01-11")).toBe("ma 11 jan");
});

it.each([
  ["2027-01-25", "2027-01-31", "25 – 31 Jan"],
  ["2027-02-15", "2027-03-08", "15 Feb – 8 Mar"],
  ["2027-01-25", "2027-01-25", "25 Jan"],
  ["2026-03-15", "2026-04-05", "15 Mar – 5 Apr 2026"],
  ["2026-12-20", "2027-01-17", "20 Dec 2026 – 17 Jan"],
])("formats the range %s to %s", (start, end, expected) => {
  expect(formatDateRange(start, end)).toBe(expected);
});

it("keeps the local time across a daylight saving change", () => {
  expect(toTimestamp(addDays("2027-03-17", 14), "12:00")).toBe("2027-03-31T12:00:00+02:00");
});

it("counts calendar days across a daylight saving change", () => {
  expect(countDaysBetween("2027-03-27", "2027-03-29")).toBe(2);
});

it.each([
  ["2027-01-10T23:30:00Z", "Today"],
  ["2027-01-10", "Yesterday"],
  ["2027-01-12", "Tomorrow"],
  ["2027-01-07", "4 days ago"],
  ["2027-02-15", "In 5 weeks"],
  ["2027-04-12", "In 3 months"],
  ["2026-03-15", "10 months ago"],
])("describes the day of %s as %s", (value, expected) => {
  expect(formatRelativeDay(value)).toBe(expected);
});

it.each([
  ["2027-01-11T08:59:30Z", "Just now"],
  ["2027-01-11T08:48:00Z", "12 min ago"],
  ["2027-01-10T07:05:00Z", "Yesterday, 08:05"],
  ["2027-01-03T07:05:00Z", "3 Jan, 08:05"],
])("describes the instant %s as %s", (value, expected) => {
  expect(formatRelativeTime(value)).toBe(expected);
});

it("measures a duration across time zones", () => {
  expect(formatDuration("2027-01-18T06:00+02:00", "2027-01-18T07:55+01:00")).toBe("2 h 55 min");
});
