import sharp from 'sharp';
import { VAN_PLATE } from './sampleRecords.js';

const VAN_SCENE = `
  <rect width="400" height="300" fill="#BCD3E3"/>
  <path d="M0 40h84v150H0zM300 18h100v172H300z" fill="#8C9BA8"/>
  <path d="M0 66h84M0 100h84M0 134h84M300 46h100M300 82h100M300 118h100" stroke="#5F7386" stroke-width="14" stroke-dasharray="16 9"/>
  <path d="M60 150h260v40H60z" fill="#6F8F68"/>
  <rect y="186" width="400" height="114" fill="#585E65"/>
  <path d="M96 186 22 300M304 186l74 114" stroke="#E6D27A" stroke-width="4"/>
  <ellipse cx="200" cy="262" rx="102" ry="12" fill="#33373C"/>
  <path d="M122 226h28v38h-28zM250 226h28v38h-28zM98 112h14v32H98zM288 112h14v32h-14z" fill="#1E2125"/>
  <path d="M142 50h116q18 0 21 18l10 84v84H111v-84l10-84q3-18 21-18z" fill="#F1F3F4"/>
  <path d="M136 80h128l9 62H127z" fill="#2E4252"/>
  <path d="m214 80-36 62h24l36-62z" fill="#415A6D"/>
  <path d="M118 164l34 6v20h-34zM282 164l-34 6v20h34z" fill="#FBE9AE" stroke="#A9B0B6"/>
  <rect x="160" y="168" width="80" height="30" rx="6" fill="#2A2E33"/>
  <rect x="108" y="206" width="184" height="36" rx="8" fill="#3D4248"/>
  <rect x="163" y="214" width="74" height="19" rx="2" fill="#FFF"/>
  <text x="200" y="228" font-size="12" fill="#111">${VAN_PLATE}</text>
  <rect x="24" y="196" width="28" height="88" rx="4" fill="#E08A2B"/>
  <path d="M38 206 58 30" stroke="#FFF" stroke-width="9"/>
  <path d="M38 206 58 30" stroke="#C73A32" stroke-width="9" stroke-dasharray="22"/>`;

const FIRE_DOOR_SCENE = `
  <rect width="400" height="300" fill="#DAD6CC"/>
  <rect y="252" width="400" height="48" fill="#7D8286"/>
  <rect y="242" width="400" height="10" fill="#54585C"/>
  <rect x="136" y="52" width="128" height="200" fill="#60666B"/>
  <rect x="144" y="60" width="112" height="192" fill="#22272C"/>
  <path d="m144 60 88-8v224l-88-24z" fill="#A3683C"/>
  <path d="m198 78 18-1v74l-18-2z" fill="#B9D0DB"/>
  <path d="m152 172 74 11" stroke="#D5D9DC" stroke-width="7"/>
  <circle cx="172" cy="112" r="11" fill="#1F5FA8" stroke="#FFF" stroke-width="2"/>
  <path d="m218 274 36 10v-17z" fill="#DDBB7C"/>
  <rect x="164" y="18" width="72" height="24" rx="2" fill="#1E8A4C"/>
  <text x="200" y="34" font-size="11" fill="#FFF">FIRE EXIT</text>
  <rect x="308" y="150" width="26" height="66" rx="10" fill="#C73A32"/>
  <path d="M321 150v-12h14M316 142q-18 8-14 44" fill="none" stroke="#22272C" stroke-width="4"/>
  <text x="72" y="128" font-size="54" fill="#60666B">6</text>`;

function renderScene(scene: string): Promise<Buffer> {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" viewBox="0 0 400 300"
      font-family="sans-serif" font-weight="bold" text-anchor="middle">${scene}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** Returns the sample photos as JPEG. Call it before any upload can arrive. */
export async function drawSamplePhotos() {
  // The server blocks this decoder for the whole process, to keep it from uploads.
  const svgDecoder = { operation: ['VipsForeignLoadSvgBuffer'] };
  sharp.unblock(svgDecoder);
  try {
    return { van: await renderScene(VAN_SCENE), fireDoor: await renderScene(FIRE_DOOR_SCENE) };
  } finally {
    sharp.block(svgDecoder);
  }
}
