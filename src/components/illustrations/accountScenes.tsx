import { G, Path, Rect } from 'react-native-svg';
import { Cloud, Panel, Person, RecordRow, StatusMark, TextLines } from './shapes';
import { usePalette } from './usePalette';

export function SyncedScene() {
  const { outline, fill } = usePalette();
  return (
    <G>
      <Cloud x={82} y={90} />
      <Path d="M131 74v-24M121 59l10 -10l10 10" stroke={outline} strokeWidth={3.5} />
      <Path d="M112 124q19 0 19 -24" stroke={outline} strokeDasharray="0.1 7" strokeWidth={3.5} />
      <Panel x={50} y={64} width={52} height={84} radius={11} />
      <Rect x={68} y={70} width={16} height={4} rx={2} fill={fill} />
      <StatusMark x={76} y={108} glyph="check" tone="success" />
    </G>
  );
}

export function ErrorScene() {
  const { muted } = usePalette();
  return (
    <G>
      <G transform="translate(-22 -20) scale(1.2)" strokeWidth={2.1}>
        <Cloud x={61} y={104} />
        <TextLines x={90} y={78} widths={[38, 22]} />
      </G>
      <Path d="M82 118l-5 14M102 118l-8 22M122 118l-5 14" stroke={muted} strokeWidth={4.5} />
      <StatusMark x={156} y={104} glyph="alert" tone="warning" />
    </G>
  );
}

export function FacilityScene() {
  const { outline, muted, fill, tones } = usePalette();
  return (
    <G>
      <Panel x={126} y={70} width={42} height={68} radius={4} fill={muted} />
      <Panel x={68} y={26} width={66} height={112} radius={6} />
      <Path
        d="M80 46h44M80 64h44M80 82h44"
        stroke={muted}
        strokeWidth={10}
        strokeLinecap="butt"
        strokeDasharray="10 6"
      />
      <Rect x={112} y={59} width={10} height={10} fill={outline} />
      <Path d="M145 86h12M145 100h12M145 114h12" stroke={outline} />
      <Panel x={89} y={108} width={24} height={30} radius={3} fill={fill} />
      <Rect
        x={38}
        y={92}
        width={22}
        height={32}
        rx={11}
        fill={tones.success.background}
        stroke={tones.success.foreground}
      />
      <Path d="M49 112v26" stroke={tones.success.foreground} />
      <Path d="M32 138h156" stroke={outline} />
    </G>
  );
}

export function TeamScene() {
  const { muted, fill, onFill } = usePalette();
  return (
    <G>
      <Person x={66} y={124} scale={0.95} fill={muted} />
      <Person x={154} y={124} scale={0.95} fill={muted} />
      <Person x={110} y={134} scale={1.35} fill={fill} />
      <Path d="M124 107l7 3v5c0 5 -3 8 -7 9c-4 -1 -7 -4 -7 -9v-5z" fill={onFill} />
    </G>
  );
}

export function ConsentScene() {
  const { outline, fill, onFill } = usePalette();
  return (
    <G>
      <Panel x={58} y={26} width={88} height={114} radius={12} />
      <TextLines x={74} y={48} widths={[30]} color={outline} />
      <TextLines x={74} y={64} widths={[56, 48, 36, 30]} />
      <Path
        d="M73 122c5 -14 10 -12 8 0c5 -8 7 -6 9 -1c4 -3 7 -2 12 -1"
        stroke={outline}
        strokeWidth={2}
      />
      <Path
        d="M146 78l28 11v22c0 19 -12 31 -28 37c-16 -6 -28 -18 -28 -37v-22z"
        fill={fill}
        stroke={outline}
      />
      <Path d="M135 112l8 8l15 -16" stroke={onFill} strokeWidth={4.5} />
    </G>
  );
}

export function SubscriptionScene() {
  const { outline, muted, fill, onFill, tones } = usePalette();
  return (
    <G>
      <G transform="rotate(-10 104 76)">
        <Panel x={50} y={38} width={112} height={72} radius={12} fill={muted} />
      </G>
      <Panel x={54} y={56} width={116} height={74} radius={12} fill={fill} />
      <Path d="M80 68l11 4v9c0 7 -5 12 -11 14c-6 -2 -11 -7 -11 -14v-9z" fill={onFill} />
      <TextLines x={70} y={107} widths={[52, 30]} color={onFill} />
      <Path
        d="M174 26l4 10l10 4l-10 4l-4 10l-4 -10l-10 -4l10 -4z"
        fill={tones.warning.background}
        stroke={outline}
        strokeWidth={2}
      />
      <StatusMark x={164} y={124} glyph="check" tone="success" />
    </G>
  );
}

export function WebPanelScene() {
  const { outline, muted } = usePalette();
  return (
    <G>
      <Panel x={46} y={36} width={128} height={90} radius={10} />
      <Path d="M46 53h128" stroke={outline} />
      <Path d="M57 45h0.1M65 45h0.1M73 45h0.1" stroke={outline} strokeWidth={4} />
      <RecordRow x={58} y={65} tone="success" width={26} />
      <RecordRow x={58} y={94} tone="patrol" width={22} />
      <Path d="M130 109v-14M158 109v-24" stroke={muted} strokeWidth={8} />
      <Path d="M144 109v-38" stroke={outline} strokeWidth={8} />
      <Panel x={34} y={124} width={152} height={11} radius={5.5} fill={muted} />
    </G>
  );
}
