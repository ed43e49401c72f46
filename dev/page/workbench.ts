import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';

import { assetUrl } from '../browser/assetUrl';

import './workbench.css';
import '../panel/panel.css';
import '../panel/kit.css';

function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: Node[]
): HTMLElement {
  const node = Object.assign(document.createElement(tag), properties);
  node.append(...children);
  return node;
}

/** The outer page. The app's window fills `#sheets` and `#panel`. */
export function showWorkbench(): void {
  for (const [weight, font] of Object.entries({
    400: Inter_400Regular,
    600: Inter_600SemiBold,
  })) {
    document.fonts.add(
      new FontFace('Inter', `url("${assetUrl(font)}")`, { weight }),
    );
  }
  document.body.className = 'workbench';
  document.body.replaceChildren(
    element(
      'main',
      { id: 'phone' },
      element('iframe', { title: 'Nightjar', src: '?app' }),
      element('div', { id: 'sheets' }),
    ),
    element(
      'div',
      { id: 'panel' },
      element('p', {
        textContent: 'Building the app. The first time takes a minute.',
      }),
    ),
  );
}
