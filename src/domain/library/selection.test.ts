import { toggleSelection } from './selection';

test('partly selected items are appended without reordering the selection', () => {
  expect([...toggleSelection(new Set([3, 1]), [1, 2, 3])]).toEqual([3, 1, 2]);
});

test('fully selected items are deselected', () => {
  expect([...toggleSelection(new Set([3, 1, 2]), [1, 2])]).toEqual([3]);
});
