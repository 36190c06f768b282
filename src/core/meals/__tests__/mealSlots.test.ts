import { getSlotAtHour, listRemainingSlots } from '../mealSlots';

test.each([
  [3, 'snack'],
  [4, 'breakfast'],
  [10, 'breakfast'],
  [11, 'lunch'],
  [14, 'lunch'],
  [15, 'snack'],
  [17, 'dinner'],
  [21, 'dinner'],
  [22, 'snack'],
])('the default slot at hour %i is %s', (hour, expected) => {
  expect(getSlotAtHour(hour)).toBe(expected);
});

test('a logged meal does not remain', () => {
  expect(listRemainingSlots(['lunch', 'snack'], 8)).toEqual(['breakfast', 'dinner']);
});

test('a past meal does not remain', () => {
  expect(listRemainingSlots([], 15)).toEqual(['dinner']);
});
