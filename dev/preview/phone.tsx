import { createRoot } from 'react-dom/client';
import { StyleSheet, View } from 'react-native';
import { App } from '../../App';
import { startApp } from '../../src/usecases/startApp';
import { createPreviewServices } from './createPreviewServices';
import { loadFonts } from './loadFonts';

const [services] = await Promise.all([createPreviewServices(), loadFonts()]);

// react-native-web takes the layout direction from a `dir` prop, which React Native's types lack.
const direction = {
  dir: services.language.isLayoutRightToLeft() ? 'rtl' : 'ltr',
};
document.documentElement.dir = direction.dir;

createRoot(document.getElementById('root')!).render(
  <View {...direction} style={StyleSheet.absoluteFill}>
    <App app={startApp(services)} />
  </View>,
);
