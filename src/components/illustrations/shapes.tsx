import { Circle, G, Path, Rect } from 'react-native-svg';
import type { Tone } from '../../styles/theme';
import { usePalette } from './usePalette';

interface Point {
  x: number;
  y: number;
}

interface PanelProps extends Point {
  width: number;
  height: number;
  radius?: number;
  fill?: string;
}

/** An outlined sheet, card or device body. */
export function Panel({ radius = 10, fill, ...frame }: PanelProps) {
  const { surface, outline } = usePalette();
  return <Rect {...frame} rx={radius} fill={fill ?? surface} stroke={outline} />;
}

/** Stand-in lines of text, one per entry of `widths`. */
export function TextLines({ x, y, widths, color }: Point & { widths: number[]; color?: string }) {
  const { muted } = usePalette();
  const path = widths.map((width, index) => `M${x} ${y + index * 10}h${width}`).join('');
  return <Path d={path} stroke={color ?? muted} strokeWidth={4.5} />;
}

/** A record in a list: a coloured tile and two lines. */
export function RecordRow({ x, y, tone, width }: Point & { tone: Tone; width: number }) {
  const { foreground, background } = usePalette().tones[tone];
  return (
    <G>
      <Rect x={x} y={y} width={18} height={18} rx={5} fill={background} />
      <Circle cx={x + 9} cy={y + 9} r={3.5} fill={foreground} />
      <TextLines x={x + 27} y={y + 4} widths={[width, width * 0.55]} />
    </G>
  );
}

const STATUS_GLYPHS = {
  check: 'M-7 0l5 5l9 -10',
  plus: 'M-7 0h14M0 -7v14',
  alert: 'M0 -8v9M0 7.5v0.1',
};

/** Round, and centred on `x` and `y`. */
export function StatusMark({
  x,
  y,
  glyph,
  tone,
}: Point & { glyph: keyof typeof STATUS_GLYPHS; tone: Tone }) {
  const { foreground, background } = usePalette().tones[tone];
  return (
    <G transform={`translate(${x} ${y})`} stroke={foreground}>
      <Circle r={17} fill={background} />
      <Path d={STATUS_GLYPHS[glyph]} strokeWidth={3.5} />
    </G>
  );
}

/** Head and shoulders, standing on `x` and `y`. */
export function Person({ x, y, scale, fill }: Point & { scale: number; fill: string }) {
  const { surface, outline } = usePalette();
  return (
    <G
      transform={`translate(${x} ${y}) scale(${scale})`}
      stroke={outline}
      strokeWidth={2.5 / scale}
    >
      <Path d="M-26 0v-8a22 22 0 0 1 22 -22h8a22 22 0 0 1 22 22v8z" fill={fill} />
      <Circle cy={-49} r={14} fill={surface} />
    </G>
  );
}

/** A map pin whose tip is at `x` and `y`. */
export function Pin({ x, y, scale }: Point & { scale: number }) {
  const { fill, onFill, outline } = usePalette();
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path
        d="M0 0c-8 -10 -22 -24 -22 -39a22 22 0 0 1 44 0c0 15 -14 29 -22 39z"
        fill={fill}
        stroke={outline}
        strokeWidth={2.5 / scale}
      />
      <Circle cy={-39} r={8} fill={onFill} />
    </G>
  );
}

/** A cloud 100 wide and 60 high, with its bottom left corner at `x` and `y`. */
export function Cloud({ x, y }: Point) {
  const { surface, outline } = usePalette();
  return (
    <Path
      d={`M${x + 20} ${y}a20 20 0 0 1 -2 -40a30 30 0 0 1 57 -4a22 22 0 0 1 3 44z`}
      fill={surface}
      stroke={outline}
    />
  );
}
