import { useSyncExternalStore, type Ref } from 'react';

/** The bezel and the page's padding, above and below the screen. */
const VERTICAL_MARGIN_PX = 60;
const MIN_SCALE = 0.6;

interface PhoneFrameProps {
  width: number;
  height: number;
  colorScheme: 'light' | 'dark';
  ref: Ref<HTMLIFrameElement>;
}

function getPhoneUrl() {
  const url = new URL(location.href);
  url.searchParams.set('app', '');
  return url.href;
}

function subscribeToResize(listener: () => void) {
  addEventListener('resize', listener);
  return () => removeEventListener('resize', listener);
}

/** Scales the phone to the window, because its main actions are at the bottom of the screen. */
export function PhoneFrame({ width, height, colorScheme, ref }: PhoneFrameProps) {
  const windowHeight = useSyncExternalStore(subscribeToResize, () => innerHeight);
  const scale = Math.max(Math.min((windowHeight - VERTICAL_MARGIN_PX) / height, 1), MIN_SCALE);
  return (
    <div className="phone" style={{ width: width * scale, height: height * scale }}>
      <iframe
        ref={ref}
        title="Dutybook"
        src={getPhoneUrl()}
        style={{ width, height, colorScheme, transform: `scale(${scale})` }}
      />
    </div>
  );
}
