/** Monday 11 January 2027, 08:00 in the company's time zone. Test records are relative to it. */
export const NOW = "2027-01-11T07:00:00.000Z";
