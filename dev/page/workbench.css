html {
  --desk: light-dark(#dfe2ea, #0b1020);
  --ground: light-dark(#f2f3f7, #0d1019);
  --card: light-dark(#ffffff, #151923);
  --muted: light-dark(#eef0f5, #202634);
  --raised: light-dark(#ffffff, #3a4357);
  --line: light-dark(#d8dbe3, #2b3242);
  --text: light-dark(#11131a, #f5f6fa);
  --detail: light-dark(#565c6b, #a9b0c0);
  --tint: light-dark(#955400, #ffb340);
  --error: light-dark(#b92a22, #ff9b95);
  --amber: #ffb340;
  --on-amber: #1b1200;

  height: 100%;
  overflow: hidden;
  background: var(--desk);
}

/* The phone's screen. Containment keeps the app's dialogs inside it. */
body {
  height: 100%;
  margin: 0;
  contain: strict;
  background: var(--ground);
}

#root {
  display: flex;
  height: 100%;
}

#workbench {
  color: var(--text);
  font:
    13px/1.4 Inter,
    system-ui,
    sans-serif;
}

/*
 * With room to spare, the page shrinks to a phone beside the panel. It has to
 * be the root element, which is what the app's safe area measures.
 */
@media (min-width: 960px) {
  html[data-size] {
    --short-side: 390px;
    --long-side: 844px;
    --across: var(--short-side);
    --down: var(--long-side);
    --panel-width: 420px;
    --gap: 40px;
    --beside: calc(var(--gap) + var(--panel-width));
    --phone-width: min(var(--across), 100vw - var(--beside) - 40px);
    --phone-height: min(var(--down), 100vh - 40px);
    --side-margin: calc((100vw - var(--phone-width) - var(--beside)) / 2);

    width: var(--phone-width);
    height: var(--phone-height);
    margin: calc((100vh - var(--phone-height)) / 2) 0 0 var(--side-margin);

    &[data-size='small'] {
      --short-side: 320px;
      --long-side: 568px;
    }

    &[data-mount='landscape'] {
      --across: var(--long-side);
      --down: var(--short-side);
    }
  }

  [data-size] body {
    border-radius: 28px;
    box-shadow:
      0 0 0 9px #020308,
      0 0 0 11px #3a4357,
      0 24px 64px #0007;
  }
}
