#workbench {
  h2,
  p,
  blockquote {
    margin: 0;
    overflow-wrap: anywhere;
  }

  h2 {
    font-size: 14px;
    font-weight: 600;
  }

  p,
  small {
    color: var(--detail);
    font-weight: 400;
  }

  [role='alert'] {
    color: var(--error);
  }

  blockquote {
    padding: 8px 12px;
    border-radius: 14px 14px 4px;
    background: var(--muted);
  }

  section,
  .readout {
    display: grid;
    border: 1px solid var(--line);
    border-radius: 14px;
    background: var(--card);
  }

  section {
    gap: 8px;
    padding: 12px;
  }

  button,
  .actions input,
  ::file-selector-button {
    min-height: 32px;
    padding: 0 8px;
    box-sizing: border-box;
    border: 1px solid var(--line);
    border-radius: 9px;
    background: var(--muted);
    color: inherit;
    font: inherit;
  }

  .actions input:invalid {
    border-color: var(--error);
  }

  button {
    font-weight: 600;
    cursor: pointer;

    small {
      margin-left: 4px;
      font-size: 12px;
    }

    &:active {
      opacity: 0.8;
    }

    &.primary {
      --detail: var(--on-amber);

      min-height: 40px;
      border: 0;
      background: var(--amber);
      color: var(--on-amber);
    }
  }

  .row {
    display: grid;
    grid-template-columns: 64px minmax(0, 1fr);
    align-items: center;
    gap: 6px;
  }

  .actions,
  .segments {
    display: flex;
    flex-wrap: wrap;
    font-size: 12px;

    > * {
      flex: auto;
    }
  }

  .actions {
    gap: 4px;

    [type='number'] {
      width: 80px;
    }
  }

  .segments {
    padding: 2px;
    border-radius: 10px;
    background: var(--muted);

    label {
      position: relative;
      padding: 6px;
      border-radius: 8px;
      color: var(--detail);
      text-align: center;

      &:has(:checked) {
        background: var(--raised);
        box-shadow: 0 1px 3px #0003;
        color: var(--text);
      }

      &:has(:focus-visible) {
        outline: 2px solid var(--tint);
      }
    }

    input {
      position: absolute;
      inset: 0;
      width: 100%;
      height: 100%;
      margin: 0;
      opacity: 0;
      cursor: pointer;
    }
  }

  .readout {
    padding: 8px;
    color: var(--detail);
    font-size: 11px;
    white-space: nowrap;

    output {
      color: var(--text);
      font-size: 14px;
      font-variant-numeric: tabular-nums;
      font-weight: 600;
    }

    small {
      font-size: 11px;
    }

    &[data-loud='true'] {
      --card: var(--amber);
      --text: var(--on-amber);
      --detail: var(--on-amber);
    }
  }
}
