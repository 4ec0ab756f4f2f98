import './preview/fonts.css';

const MIN_PANEL_WIDTH_PX = 720;

// The panel shows this same page in an iframe, where dialogs and window dimensions are the phone's.
const isPhoneOnly =
  new URLSearchParams(location.search).has('app') || innerWidth < MIN_PANEL_WIDTH_PX;

if (isPhoneOnly) {
  void import('./preview/phone/main');
} else {
  void import('./preview/panel/main');
}
