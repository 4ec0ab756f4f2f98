import { act, renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useEntranceAnimation } from './useEntranceAnimation';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [false, 24],
  [true, 0],
])('with reduced motion %s, starts %d points away', async (isMotionReduced, expectedOffset) => {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(isMotionReduced);

  const { result } = renderHook(() => useEntranceAnimation(24));
  await act(async () => {});

  expect(result.current.transform[0].translateY.toJSON()).toBe(expectedOffset);
});
