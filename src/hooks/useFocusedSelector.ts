import { useIsFocused } from '@react-navigation/native';
import type { EqualityFn } from 'react-redux';

import type { RootState } from '../store/store';
import { useAppSelector } from './useStore';

export const isAlwaysEqual = () => true;

/** Like `useAppSelector`, but keeps its last value while the screen is hidden. */
export function useFocusedSelector<Value>(
  selectValue: (state: RootState) => Value,
  isEqual: EqualityFn<Value> = Object.is,
): Value {
  return useAppSelector(selectValue, useIsFocused() ? isEqual : isAlwaysEqual);
}
