#workbench #panel {
  width: auto;
  height: auto;
  margin: 0;
  padding: 0;
  overflow: visible;
  border: 0;
  background: none;
  color: inherit;

  .drawer {
    display: flex;
    flex-direction: column;
    overflow: hidden;
    background: var(--ground);
  }

  header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 4px;
    padding: 14px 12px 0 14px;

    h2 {
      font-size: 17px;
    }

    button {
      min-height: 44px;
    }
  }

  .readouts {
    display: grid;
    grid-template-columns: repeat(3, 1fr);
    gap: 6px;
    padding: 10px 12px 12px;
    border-bottom: 1px solid var(--line);
  }

  .sections {
    display: grid;
    gap: 10px;
    padding: 12px;
    overflow: auto;
    scrollbar-width: thin;
  }

  .target:focus {
    border-radius: 14px;
    outline: 2px solid var(--tint);
  }

  .outbox {
    display: contents;

    li {
      display: grid;
      gap: 4px;
    }
  }

  @media (min-width: 960px) {
    inset: 0 var(--side-margin) 0 auto;
    align-content: center;

    .narrow-only {
      display: none;
    }

    .drawer {
      width: var(--panel-width);
      height: min(864px, 100vh - 20px);
      border: 1px solid var(--line);
      border-radius: 20px;
    }
  }

  @media not (min-width: 960px) {
    inset: 0 0 0 auto;

    .wide-only,
    &[data-open='false'] .drawer {
      display: none;
    }

    .drawer {
      width: min(420px, 100vw - 24px);
      height: 100%;
      box-shadow: 0 0 48px #0009;
    }

    /* It keeps within the app's gutter, so that it covers no control. */
    .handle {
      position: absolute;
      top: 28%;
      right: 100%;
      width: 16px;
      padding: 14px 0;
      border: 0;
      border-radius: 8px 0 0 8px;
      background: var(--line);
      font-size: 11px;
      line-height: 16px;
      writing-mode: vertical-rl;
    }

    /* Over the drawn driver's shoulder, clear of Drive's banners and controls. */
    .floating {
      --detail: #a9b0c0;

      position: fixed;
      bottom: 232px;
      left: 16px;
      min-height: 44px;
      padding: 0 14px;
      border: 1px dashed var(--amber);
      border-radius: 22px;
      background: #0b1020;
      color: var(--amber);

      @media (orientation: landscape) {
        bottom: 16px;
      }
    }
  }
}
