import '@expo/metro-runtime';
import './src/preview.css';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';
import { lazy } from 'react';

// Skia's modules read the CanvasKit global when they are evaluated, so the app is imported after it loads.
const PreviewApp = lazy(async () => {
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  return import('./src/PreviewApp.tsx');
});

registerRootComponent(() => <PreviewApp />);
