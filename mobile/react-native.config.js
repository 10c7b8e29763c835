module.exports = {
  dependencies: {
    // iOS decodes QR codes without this package's ML Kit dependency.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
