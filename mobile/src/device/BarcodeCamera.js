import { CameraView } from 'expo-camera';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

const SETTINGS = {
  // Shop codes are read too, so that they get an answer and not silence.
  book: { barcodeTypes: ['ean13', 'upc_a', 'upc_e', 'ean8'] },
  qr: { barcodeTypes: ['qr'] },
};

export default function BarcodeCamera({ kind, isLit, onRead, onFail }) {
  // On the web, expo-camera keeps the first handler that it is given.
  const latest = useRef(onRead);
  useEffect(() => {
    latest.current = onRead;
  });

  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isLit}
      barcodeScannerSettings={SETTINGS[kind]}
      onBarcodeScanned={({ data }) => latest.current(data)}
      onMountError={onFail}
    />
  );
}
