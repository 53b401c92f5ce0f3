/* A phone shows no focus ring around a text input and no permanent scroll bar. */
input:focus,
textarea:focus {
  outline: none;
}
* {
  scrollbar-width: none;
}

.dev-frame {
  display: flex;
  flex: 1;
  min-width: 0;
}
.dev-phone {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: clip;
}
.dev-panel {
  display: none;
}

@media (min-width: 720px) {
  .dev-frame {
    align-items: center;
    justify-content: center;
    gap: 32px;
    background: light-dark(#dfe4e1, #070c0d);
  }
  .dev-phone {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 24px);
    border-radius: 28px;
    box-shadow: 0 12px 48px #0003;
  }
  .dev-panel {
    display: flex;
    flex-direction: column;
    gap: 10px;
    width: 220px;
    font:
      14px system-ui,
      sans-serif;
  }
  .dev-panel label {
    display: flex;
    align-items: center;
    gap: 8px;
  }
  .dev-panel :is(button, a) {
    padding: 8px;
    border: 1px solid #8888;
    border-radius: 10px;
    text-align: center;
  }
}
