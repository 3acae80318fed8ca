import { getInitial } from './initial';

test.each([
  { sortKey: 'afterglow', expected: 'A' },
  { sortKey: 'звезда', expected: 'З' },
  { sortKey: '𠮷野', expected: '𠮷' },
  { sortKey: '0299 balloons', expected: '#' },
  { sortKey: '???', expected: '#' },
  { sortKey: null, expected: '#' },
])('the initial of $sortKey is $expected', ({ sortKey, expected }) => {
  expect(getInitial(sortKey)).toBe(expected);
});
