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
    padding: 14px 12px 12px;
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

  .readouts {
    display: grid;
    grid-template-columns: repeat(3, 1fr);
    gap: 6px;
    margin-top: 10px;
  }

  .outbox {
    display: contents;

    li {
      display: grid;
      gap: 4px;
    }
  }

  .hold {
    touch-action: none;
    user-select: none;

    &[aria-pressed='true'] {
      background: var(--text);
      color: var(--ground);
    }
  }

  @media (min-width: 960px) {
    inset: 0 var(--side-margin) 0 auto;
    align-content: center;

    .edge {
      display: none;
    }

    .drawer {
      width: var(--panel-width);
      height: min(864px, 100vh - 20px);
      border: 1px solid var(--line);
      border-radius: 20px;
    }
  }

  /* The app fills a narrow window, and the handles keep within its gutter. */
  @media not (min-width: 960px) {
    inset: 0 0 0 auto;

    .drawer {
      width: min(400px, 100vw - 24px);
      height: 100%;
      box-shadow: 0 0 48px #0009;
    }

    .wide-only,
    [data-open='false'] .drawer {
      display: none;
    }

    .edge {
      position: absolute;
      top: 28%;
      right: 100%;
      display: grid;
      gap: 8px;
    }

    .handle {
      width: 16px;
      padding: 14px 0;
      border: 0;
      border-radius: 8px 0 0 8px;
      background: var(--amber);
      color: var(--on-amber);
      font-size: 11px;
      line-height: 16px;
      writing-mode: vertical-rl;
    }
  }
}
