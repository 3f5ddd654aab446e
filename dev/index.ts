import 'expo';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

// Skia's modules need CanvasKit as they load, so the app is imported after it.
void LoadSkiaWeb({ locateFile: (file) => `/${file}` }).then(async () =>
  (await import('./root/startDevApp')).startDevApp(),
);
