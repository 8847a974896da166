import { renderHook, waitFor } from '@testing-library/react-native';

import { useGrowingList } from './useGrowingList';

const ITEMS = [1, 2, 3, 4, 5];

it('starts with one batch', () => {
  expect(renderHook(() => useGrowingList(ITEMS, 2)).result.current).toEqual([1, 2]);
});

it('grows to hold items that are added later', async () => {
  const { result, rerender } = renderHook((items) => useGrowingList(items, 2), {
    initialProps: [],
  });
  rerender(ITEMS);
  await waitFor(() => expect(result.current).toEqual(ITEMS));
});
