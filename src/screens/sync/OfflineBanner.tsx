import { Banner } from '../../components/Banner';
import { useIsOnline } from '../../hooks/useIsOnline';

/** Shows `message` while the phone is offline; otherwise draws nothing. */
export function OfflineBanner({ message }: { message: string }) {
  return useIsOnline() ? null : (
    <Banner tone="warning" icon="cloud-off-outline" message={message} />
  );
}
