import { formatLastUsed } from "./timeText";

test.each([
  ["2027-03-10T12:00:20", "now"],
  ["2027-03-10T11:59:30", "now"],
  ["2027-03-10T11:55:00", "5 min ago"],
  ["2027-03-10T09:30:00", "2 h ago"],
  ["2027-03-09T23:59:00", "Yesterday"],
  ["2027-03-04T08:00:00", "Thursday"],
  ["2027-03-03T20:00:00", "3 Mar"],
  ["2026-12-31T20:00:00", "31 Dec 2026"],
  ["2027-03-12T08:00:00", "12 Mar"],
])("at noon on 10 March 2027, %s reads as %s", (localTime, expected) => {
  expect(formatLastUsed(Date.parse(localTime), Date.parse("2027-03-10T12:00:00"))).toBe(expected);
});
