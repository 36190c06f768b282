import { findCurrentStreak } from '../streak';

test('after the clock is set back, the current streak ends tomorrow', () => {
  const streaks = [{ startDate: '2027-01-08', endDate: '2027-01-15' }];
  expect(findCurrentStreak(streaks, '2027-01-10')).toEqual({
    startDate: '2027-01-08',
    endDate: '2027-01-11',
  });
});
