import { useAppSelector } from './useStore';

export function useIsOnline(): boolean {
  return useAppSelector((state) => state.connection.isOnline);
}
