module.exports = {
  dependencies: {
    // iOS scans with the system's detector. ML Kit's pod needs iOS 15.5 and has no arm64 simulator slice.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
