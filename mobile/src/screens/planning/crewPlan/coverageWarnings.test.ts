import { buildBoardVessel, getNoon } from "../../../../test/planning";
import { listCoverageWarnings } from "./coverageWarnings";

const days = { startDate: "2027-01-19", endDate: "2027-01-24", missingCount: 1 };
const noCaptain = { ...days, kind: "no_captain" } as const;
const understaffed = { ...days, kind: "understaffed" } as const;
const period = { start: getNoon(18), end: getNoon(25), isHandover: false };
const captainGap = { ...period, roleOnBoard: "captain" } as const;
const crewGap = { ...period, roleOnBoard: "crew" } as const;

it("gives one warning when the captain is the only person missing", () => {
  const vessel = buildBoardVessel({ coverage: [noCaptain, understaffed], gaps: [captainGap] });

  expect(listCoverageWarnings(vessel)).toEqual([{ range: noCaptain, gap: captainGap }]);
});

it("pairs each warning with the gap of its own role", () => {
  const vessel = buildBoardVessel({
    coverage: [noCaptain, understaffed],
    gaps: [crewGap, captainGap],
  });

  expect(listCoverageWarnings(vessel)).toEqual([
    { range: noCaptain, gap: captainGap },
    { range: understaffed, gap: crewGap },
  ]);
});

it("ignores a gap on other days", () => {
  const earlierGap = { ...crewGap, start: getNoon(12), end: getNoon(14) };
  const vessel = buildBoardVessel({ coverage: [understaffed], gaps: [earlierGap, crewGap] });

  expect(listCoverageWarnings(vessel)).toEqual([{ range: understaffed, gap: crewGap }]);
});

it("offers no gap for a missing ADN certificate", () => {
  const range = { ...days, kind: "no_adn" } as const;

  expect(listCoverageWarnings(buildBoardVessel({ coverage: [range], gaps: [crewGap] }))).toEqual([
    { range, gap: undefined },
  ]);
});
