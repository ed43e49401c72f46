/* The app's window loads these styles too, so every rule is scoped. */
.workbench {
  color-scheme: light dark;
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
  --short-side: 390px;
  --long-side: 844px;

  display: flex;
  margin: 0;
  background: var(--desk);
  color: var(--text);
  font:
    13px/1.4 Inter,
    system-ui,
    sans-serif;
}

#phone {
  position: relative;
  width: 100%;
  height: 100%;
  overflow: hidden;
  background: var(--ground);

  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
  }
}

#sheets {
  .scrim {
    position: absolute;
    inset: 0;
    display: flex;
    align-items: end;
    justify-content: center;
    background: #0008;
  }

  .sheet {
    display: grid;
    gap: 10px;
    box-sizing: border-box;
    width: min(100%, 480px);
    max-height: 100%;
    padding: 20px 16px;
    overflow: auto;
    border-radius: 20px 20px 0 0;
    outline: 0;
    background: var(--card);
    font-size: 15px;
  }

  h2 {
    font-size: 20px;
  }

  button {
    min-height: 48px;
    border-radius: 12px;
  }
}

/* With room to spare, the app sits in a phone's frame beside the panel. */
@media (min-width: 960px) {
  .workbench {
    align-items: center;
    justify-content: center;
    gap: clamp(24px, 3vw, 56px);
    padding: 0 20px;

    &[data-size='small'] {
      --short-side: 320px;
      --long-side: 568px;
    }
  }

  #phone {
    width: var(--short-side);
    height: var(--long-side);
    max-height: calc(100% - 40px);
    border-radius: 28px;
    box-shadow:
      0 0 0 9px #020308,
      0 0 0 11px #3a4357,
      0 24px 64px #0007;

    [data-mount='landscape'] & {
      width: var(--long-side);
      height: var(--short-side);
    }
  }

  #panel {
    flex: 0 0 400px;
  }
}
