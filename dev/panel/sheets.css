#workbench {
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

    h2 {
      font-size: 20px;
    }

    button,
    button.primary {
      min-height: 48px;
      border-radius: 12px;
    }
  }
}
