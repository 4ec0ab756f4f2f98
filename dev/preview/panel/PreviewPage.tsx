import { useEffect, useRef, useState } from 'react';
import type { PhoneHandle } from '../phone/handle';
import { CameraCard } from './CameraCard';
import { Card, Choice } from './controls';
import { InboxCard } from './InboxCard';
import { PhoneCards } from './PhoneCards';
import { SharedFilesCard } from './SharedFilesCard';

const SIZES = { regular: { width: 390, height: 844 }, small: { width: 320, height: 568 } };

function getPhoneUrl() {
  const url = new URL(location.href);
  url.searchParams.set('app', '');
  return url.href;
}

export function PreviewPage() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [phone, setPhone] = useState<PhoneHandle>();
  const [size, setSize] = useState<keyof typeof SIZES>('regular');
  const [colorScheme, setColorScheme] = useState<'light' | 'dark'>('light');
  const [fontScale, setFontScale] = useState('1');

  useEffect(() => {
    window.onPhoneLoaded = setPhone;
  }, []);
  useEffect(() => phone?.setFontScale(Number(fontScale)), [phone, fontScale]);

  return (
    <main>
      <div className="phone">
        <iframe
          ref={frameRef}
          title="Dutybook"
          src={getPhoneUrl()}
          style={{ ...SIZES[size], colorScheme }}
        />
      </div>
      {phone && (
        <aside>
          <header>
            <h1>Dutybook preview</h1>
            <button onClick={() => frameRef.current?.contentWindow?.location.reload()}>
              Restart app
            </button>
            <button onClick={phone.erasePhone}>Erase phone</button>
          </header>
          <div className="cards">
            <InboxCard />
            <PhoneCards device={phone.device} />
            <CameraCard device={phone.device} />
            <Card title="Display">
              <Choice
                label="Theme"
                value={colorScheme}
                options={{ light: 'Light', dark: 'Dark' }}
                onChange={setColorScheme}
              />
              <Choice
                label="Screen"
                value={size}
                options={{ regular: '390 × 844', small: '320 × 568' }}
                onChange={setSize}
              />
              <Choice
                label="Text size"
                value={fontScale}
                options={{ '1': '100%', '2': '200%' }}
                onChange={setFontScale}
              />
            </Card>
            <SharedFilesCard device={phone.device} />
          </div>
        </aside>
      )}
    </main>
  );
}
