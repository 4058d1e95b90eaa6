import { buildDDay } from '@test/builders';

import {
  formatDayCounter,
  getMilestoneProgress,
  getNextMilestone,
  listMilestones,
  listMilestonesOnDate,
} from '../milestones';

const START_DATE = '2025-01-01';

describe('formatDayCounter', () => {
  it.each([
    ['D-31', '2024-12-01'],
    ['D-1', '2024-12-31'],
    ['D+1', '2025-01-01'],
    ['D+100', '2025-04-10'],
    ['D+1051', '2027-11-17'],
  ])('returns %s on %s for a start on 2025-01-01', (expected, today) => {
    expect(formatDayCounter(START_DATE, today)).toBe(expected);
  });

  it('counts 29 February', () => {
    expect(formatDayCounter('2024-02-28', '2024-03-01')).toBe('D+3');
  });
});

describe('getNextMilestone', () => {
  it('returns day 100 before the start date', () => {
    expect(getNextMilestone(START_DATE, '2020-01-01').dayCount).toBe(100);
  });

  it('returns a milestone that is today', () => {
    expect(getNextMilestone(START_DATE, '2025-04-10').dayCount).toBe(100);
  });

  it('advances on the day after a milestone', () => {
    expect(getNextMilestone(START_DATE, '2025-04-11').dayCount).toBe(200);
  });

  it('continues every 100 days after day 1000', () => {
    expect(getNextMilestone(START_DATE, '2027-11-17')).toEqual({
      dayCount: 1100,
      date: '2028-01-05',
      isMajor: false,
    });
  });
});

describe('getMilestoneProgress', () => {
  it.each([
    [0, '2024-06-01'],
    [0.01, '2025-01-01'],
    [1, '2025-04-10'],
    [0.51, '2027-11-17'],
  ])('returns %d on %s for a start on 2025-01-01', (expected, today) => {
    expect(getMilestoneProgress(START_DATE, today)).toBe(expected);
  });
});

describe('listMilestones', () => {
  it('lists days 100 to 1000 for a new counter', () => {
    const dayCounts = listMilestones(START_DATE, START_DATE).map(({ dayCount }) => dayCount);
    expect(dayCounts).toEqual([100, 200, 300, 400, 500, 600, 700, 800, 900, 1000]);
  });

  it('ends at day 1000 on day 1000', () => {
    expect(listMilestones(START_DATE, '2027-09-27').at(-1)).toEqual({
      dayCount: 1000,
      date: '2027-09-27',
      isMajor: true,
    });
  });

  it('extends to day 2000 on day 1001', () => {
    expect(listMilestones(START_DATE, '2027-09-28').at(-1)?.dayCount).toBe(2000);
  });
});

describe('listMilestonesOnDate', () => {
  const dday = buildDDay({ startDate: START_DATE });

  it('lists each counter with a milestone on the date', () => {
    const olderDDay = buildDDay({ startDate: '2024-09-23' });
    expect(listMilestonesOnDate([dday, buildDDay(), olderDDay], '2025-04-10')).toEqual([
      { dday, dayCount: 100 },
      { dday: olderDDay, dayCount: 200 },
    ]);
  });

  it.each(['2024-09-22', '2024-12-31', '2025-01-01', '2025-04-11'])('lists none on %s', (date) => {
    expect(listMilestonesOnDate([dday], date)).toEqual([]);
  });
});
