import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { showWorkbench } from './page/workbench';

// The page loads itself again in a frame the size of a phone. With a window of
// its own, the app measures the phone and keeps its dialogs inside it.
if (window.frameElement) {
  import('./page/launch').then(({ launch }) => registerRootComponent(launch()));
} else {
  showWorkbench();
}
