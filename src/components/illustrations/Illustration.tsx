import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Circle, G, Path, Svg } from 'react-native-svg';
import {
  ConsentScene,
  ErrorScene,
  FacilityScene,
  SubscriptionScene,
  SyncedScene,
  TeamScene,
  WebPanelScene,
} from './accountScenes';
import {
  CameraScene,
  ChatScene,
  LocationScene,
  OnSiteScene,
  PatrolScene,
  RecordsScene,
  SearchScene,
  ShiftsScene,
} from './fieldScenes';
import { usePalette } from './usePalette';

const CANVAS_WIDTH = 220;
const CANVAS_HEIGHT = 170;
const MAX_WINDOW_HEIGHT_SHARE = 0.21;

const SCENES = {
  camera: CameraScene,
  chat: ChatScene,
  consent: ConsentScene,
  error: ErrorScene,
  facility: FacilityScene,
  location: LocationScene,
  onSite: OnSiteScene,
  patrol: PatrolScene,
  records: RecordsScene,
  search: SearchScene,
  shifts: ShiftsScene,
  subscription: SubscriptionScene,
  synced: SyncedScene,
  team: TeamScene,
  webPanel: WebPanelScene,
};

export type IllustrationName = keyof typeof SCENES;

/** A decorative drawing. It centres itself, and shrinks on a short phone. */
export function Illustration({ name }: { name: IllustrationName }) {
  const { backdrop, muted } = usePalette();
  const height = Math.min(CANVAS_HEIGHT, useWindowDimensions().height * MAX_WINDOW_HEIGHT_SHARE);
  const Scene = SCENES[name];
  return (
    <View aria-hidden style={styles.container}>
      <Svg
        width={(height * CANVAS_WIDTH) / CANVAS_HEIGHT}
        height={height}
        viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}
      >
        <G fill="none" strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
          <Circle cx={110} cy={85} r={80} fill={backdrop} />
          <Path d="M17 52h10M22 47v10M198 112h8M202 108v8" stroke={muted} />
          <Path d="M14 104h0.1M200 62h0.1" stroke={muted} strokeWidth={5} />
          <Scene />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center' } });
