import { formatPastTime } from "./formatPastTime";

const now = new Date("2027-01-15T12:00:00").getTime();

describe("formatPastTime", () => {
	it.each([
		["2027-01-15T12:05:00", "Just now"],
		["2027-01-15T11:59:30", "Just now"],
		["2027-01-15T11:58:00", "2 minutes ago"],
		["2027-01-15T10:30:00", "1 hour ago"],
		["2027-01-14T23:00:00", "Yesterday"],
		["2027-01-12T09:00:00", "Tuesday"],
		["2027-01-04T09:00:00", "4 Jan"],
		["2026-12-20T09:00:00", "20 Dec 2026"],
	])("formats %s as %s", (time, expectedText) => {
		expect(formatPastTime(new Date(time).getTime(), now)).toBe(expectedText);
	});
});
