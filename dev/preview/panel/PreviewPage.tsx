import { useEffect, useRef, useState } from 'react';
import type { PhoneHandle } from '../phone/handle';
import { CameraCard } from './CameraCard';
import { Card, Choice } from './controls';
import { InboxCard } from './InboxCard';
import { PhoneCards } from './PhoneCards';
import { PhoneFrame } from './PhoneFrame';
import { SharedFilesCard } from './SharedFilesCard';

const SIZES = { regular: { width: 390, height: 844 }, small: { width: 320, height: 568 } };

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
      <PhoneFrame ref={frameRef} {...SIZES[size]} colorScheme={colorScheme} />
      {phone && (
        <aside>
          <header>
            <h1>Dutybook preview</h1>
            <button
              title="Kills and reopens the app. Its data stays."
              onClick={() => frameRef.current?.contentWindow?.location.reload()}
            >
              Restart app
            </button>
            <button
              title="Starts again as a new phone. The server keeps its data."
              onClick={phone.erasePhone}
            >
              Erase phone
            </button>
          </header>
          <p className="intro">
            This is the phone app on a simulated phone. Tap <b>Create account</b> with any address,
            or <b>Sign in</b> with a test login. No e-mail leaves this computer: the code appears in
            the inbox below.
          </p>
          <div className="cards">
            <InboxCard />
            <SharedFilesCard device={phone.device} />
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
          </div>
        </aside>
      )}
    </main>
  );
}
