import { Circle, G, Path, Rect } from 'react-native-svg';
import { Panel, Pin, RecordRow, StatusMark, TextLines } from './shapes';
import { usePalette } from './usePalette';

export function CameraScene() {
  const { outline, fill, onFill, muted, tones } = usePalette();
  return (
    <G>
      <Path
        d="M42 46v-10a8 8 0 0 1 8 -8h10M160 28h10a8 8 0 0 1 8 8v10M178 124v10a8 8 0 0 1 -8 8h-10M60 142h-10a8 8 0 0 1 -8 -8v-10"
        stroke={outline}
        strokeWidth={3.5}
      />
      <Path d="M89 58l7 -13h28l7 13" fill={muted} stroke={outline} />
      <Panel x={58} y={56} width={104} height={70} radius={14} />
      <Circle cx={110} cy={91} r={25} fill={muted} stroke={outline} />
      <Circle cx={110} cy={91} r={16} fill={fill} />
      <Path d="M101 90a9 9 0 0 1 8 -8" stroke={onFill} />
      <Circle
        cx={147}
        cy={70}
        r={4.5}
        fill={tones.warning.background}
        stroke={tones.warning.foreground}
        strokeWidth={2}
      />
      <Rect x={68} y={67} width={12} height={6} rx={3} fill={muted} />
    </G>
  );
}

export function LocationScene() {
  const { outline, surface, muted, tones } = usePalette();
  return (
    <G>
      <Path d="M42 72l44 -10l48 12l44 -10v66l-44 12l-48 -12l-44 10z" fill={surface} />
      <Path d="M134 74l44 -10v30l-44 14z" fill={tones.success.background} />
      <Path d="M86 62v68M134 74v68" stroke={muted} />
      <Path
        d="M56 122c10 -24 30 4 54 -12"
        stroke={outline}
        strokeDasharray="0.1 7"
        strokeWidth={3.5}
      />
      <Path d="M42 72l44 -10l48 12l44 -10v66l-44 12l-48 -12l-44 10z" stroke={outline} />
      <Circle cx={112} cy={106} r={13} fill={muted} opacity={0.7} />
      <Pin x={112} y={106} scale={1.25} />
    </G>
  );
}

export function RecordsScene() {
  const { fill } = usePalette();
  return (
    <G>
      <Panel x={64} y={28} width={92} height={118} radius={12} />
      <Panel x={92} y={20} width={36} height={16} radius={6} fill={fill} />
      <RecordRow x={77} y={50} tone="success" width={38} />
      <RecordRow x={77} y={80} tone="patrol" width={30} />
      <RecordRow x={77} y={110} tone="warning" width={24} />
      <StatusMark x={158} y={128} glyph="plus" tone="accent" />
    </G>
  );
}

export function ChatScene() {
  const { outline, surface, fill, onFill } = usePalette();
  return (
    <G>
      <Path
        d="M54 34h76a14 14 0 0 1 14 14v24a14 14 0 0 1 -14 14h-72l-18 12v-50a14 14 0 0 1 14 -14z"
        fill={surface}
        stroke={outline}
      />
      <TextLines x={58} y={50} widths={[66, 50, 26]} />
      <Path
        d="M112 78h54a14 14 0 0 1 14 14v46l-18 -12h-50a14 14 0 0 1 -14 -14v-20a14 14 0 0 1 14 -14z"
        fill={fill}
        stroke={outline}
      />
      <Path d="M123 102h0.1M139 102h0.1M155 102h0.1" stroke={onFill} strokeWidth={9} />
    </G>
  );
}

export function PatrolScene() {
  const { outline, tones } = usePalette();
  return (
    <G>
      <Path
        d="M48 124c26 30 70 26 98 12s34 -30 30 -52"
        stroke={outline}
        strokeDasharray="0.1 8"
        strokeWidth={3.5}
      />
      <Panel x={70} y={32} width={80} height={84} radius={12} />
      <G stroke={tones.patrol.foreground} strokeWidth={4}>
        <Path d="M85 49h18v18h-18zM117 49h18v18h-18zM85 81h18v18h-18z" />
        <Path
          d="M117 81h7v9h11v9M135 81h0.1M117 99h7M94 58h0.1M126 58h0.1M94 90h0.1"
          strokeWidth={5}
        />
      </G>
      <StatusMark x={48} y={120} glyph="check" tone="success" />
      <Pin x={176} y={78} scale={0.62} />
    </G>
  );
}

export function OnSiteScene() {
  const { outline, muted, fill, tones } = usePalette();
  return (
    <G>
      <Panel x={44} y={56} width={52} height={78} radius={4} />
      <Panel x={38} y={44} width={64} height={13} radius={5} fill={fill} />
      <Panel x={55} y={69} width={30} height={24} radius={4} fill={tones.warning.background} />
      <TextLines x={57} y={108} widths={[26, 14]} />
      <Panel x={108} y={90} width={84} height={12} radius={6} />
      <Path
        d="M138 99l5 -6M155 99l5 -6M172 99l5 -6"
        stroke={tones.danger.foreground}
        strokeWidth={4}
      />
      <Panel x={106} y={84} width={20} height={50} radius={5} fill={muted} />
      <Circle cx={116} cy={96} r={3.5} fill={outline} />
      <Path d="M30 134h160" stroke={outline} />
      <Path d="M152 38a15 15 0 1 0 16 20a13 13 0 0 1 -16 -20z" fill={muted} />
    </G>
  );
}

export function ShiftsScene() {
  const { outline, surface, muted, fill } = usePalette();
  return (
    <G>
      <Panel x={48} y={36} width={104} height={94} radius={12} />
      <Path
        d="M48 60v-12a12 12 0 0 1 12 -12h80a12 12 0 0 1 12 12v12z"
        fill={fill}
        stroke={outline}
      />
      <Path d="M74 27v10M126 27v10" stroke={outline} strokeWidth={5} />
      <Path
        d="M66 77h68M66 95h48M66 113h48"
        stroke={muted}
        strokeWidth={9}
        strokeDasharray="2 19"
      />
      <Circle cx={150} cy={116} r={29} fill={surface} stroke={outline} />
      <Path d="M150 116v-22a22 22 0 0 1 19 33z" fill={muted} />
      <Path d="M150 100v16l11 6.5" stroke={outline} strokeWidth={3.5} />
    </G>
  );
}

export function SearchScene() {
  const { outline, surface, muted } = usePalette();
  return (
    <G>
      <Panel x={52} y={30} width={96} height={108} radius={12} />
      <RecordRow x={65} y={45} tone="success" width={42} />
      <RecordRow x={65} y={75} tone="accent" width={24} />
      <RecordRow x={65} y={105} tone="warning" width={24} />
      <Path d="M159 121l19 19" stroke={outline} strokeWidth={9} />
      <Circle cx={139} cy={101} r={27} fill={surface} stroke={outline} strokeWidth={4} />
      <Path d="M122 99a17 17 0 0 1 15 -15" stroke={muted} strokeWidth={4.5} />
    </G>
  );
}
