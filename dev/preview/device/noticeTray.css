#root {
  anchor-name: --phone;
}
#tray {
  position: fixed;
  position-anchor: --phone;
  inset: anchor(top) anchor(right) auto anchor(left);
  max-height: 70vh;
  overflow-y: auto;
  summary {
    width: fit-content;
    margin: auto;
    padding: 0 12px;
    border-radius: 0 0 10px 10px;
    background: #111;
    color: #fff;
    font: 11px/16px Inter-SemiBold;
    cursor: pointer;
  }
  div {
    display: flex;
    margin: 8px;
    border-radius: 16px;
    background: var(--card);
    box-shadow: 0 4px 24px #0006;
  }
  button {
    padding: 12px 16px;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    text-align: left;
    cursor: pointer;
  }
  button:first-child {
    flex: 1;
  }
  strong {
    display: block;
    font: 14px/1.45 Inter-SemiBold;
  }
}
