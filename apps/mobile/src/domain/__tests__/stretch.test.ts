import { parseStretchPercent } from "../stretch";

it.each([
  ["20", 20],
  [" 20 % ", 20],
  ["２０％", 20],
  ["12,5%", 12.5],
  ["12。5", 12.5],
  ["About 30 percent", 30],
  ["～40% stretch", 40],
  ["约25%", 25],
  ["25%左右", 25],
  ["150%", 150],
  ["0%", 0],
  ["None", 0],
  ["no stretch", 0],
  ["无弹", 0],
])("reads %j as %d", (text, expectedPercent) => {
  expect(parseStretchPercent(text)).toBe(expectedPercent);
});

it.each(["", "%", "20-30%", "5 10", "-5", "1e2", "1,250", "2 cm", "4-way", "1/2"])(
  "returns null for %j",
  (text) => {
    expect(parseStretchPercent(text)).toBeNull();
  }
);
