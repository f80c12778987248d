import { parseCalendarDate, toCalendarDate } from "../calendarDate";

it.each([0, 23])("takes the local date of an instant at hour %i", (hour) => {
  expect(toCalendarDate(new Date(2027, 0, 8, hour, 30))).toBe("2027-01-08");
});

it("parses a calendar date as local noon", () => {
  expect(parseCalendarDate("2028-02-29")).toEqual(new Date(2028, 1, 29, 12));
});
