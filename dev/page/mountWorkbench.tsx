import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { createRoot } from 'react-dom/client';

import { assetUrl } from '../browser/assetUrl';
import { listenForCloseKey, wakeWhenShaken } from '../browser/camera/dozing';
import type { BrowserPhone } from '../browser/services';
import { Panel } from '../panel/Panel';
import { Sheets } from '../panel/Sheets';
import { shapePageAsPhone } from './phoneShape';

import './workbench.css';
import '../panel/kit.css';
import '../panel/panel.css';
import '../panel/sheets.css';

const FONTS = { 400: Inter_400Regular, 600: Inter_600SemiBold };

/** All of the page that is not the app: the phone's outline, the panel and the system's sheets. */
export function mountWorkbench(phone: BrowserPhone): void {
  for (const [weight, font] of Object.entries(FONTS)) {
    document.fonts.add(
      new FontFace('Inter', `url("${assetUrl(font)}")`, { weight }),
    );
  }
  shapePageAsPhone();
  listenForCloseKey();
  wakeWhenShaken(phone.vibrator.controls);

  const container = document.createElement('div');
  container.id = 'workbench';
  createRoot(document.body.appendChild(container)).render(
    <>
      <Sheets phone={phone} />
      <Panel phone={phone} />
    </>,
  );
}
