:root {
  color-scheme: light dark;
}
html,
body {
  height: 100%;
  margin: 0;
}
.app {
  font-family: -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
  overflow: hidden;
}
#root {
  display: flex;
  height: 100%;
}
.workbench {
  display: flex;
  background: light-dark(#e4eaee, #02090b);
}
.workbench main {
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  min-width: 0;
  padding: 16px;
}
.workbench iframe {
  width: var(--screen-width, 390px);
  height: var(--screen-height, 844px);
  max-width: 100%;
  max-height: 100%;
  border: 0;
  border-radius: 28px;
  box-shadow: 0 0 0 6px #1f3338;
}
.panel {
  box-sizing: border-box;
  width: 300px;
  padding: 16px;
  overflow-y: auto;
  font:
    14px/1.4 system-ui,
    sans-serif;
  background: Canvas;
  color: CanvasText;
}
.panel.floating {
  position: fixed;
  inset: 0 0 0 auto;
  z-index: 100000;
  box-shadow: 0 0 24px #0006;
}
.panel fieldset {
  display: grid;
  gap: 8px;
  min-width: 0;
  margin: 0 0 12px;
  border: 1px solid #8886;
  border-radius: 12px;
}
.panel legend {
  font-weight: 600;
}
.panel label {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
}
.panel :is(button, select) {
  min-height: 28px;
  font: inherit;
}
.panel :is(select, input) {
  max-width: 160px;
}
@media (max-width: 720px) {
  .workbench {
    display: block;
  }
  .workbench main {
    height: 100%;
    padding: 0;
  }
  .workbench iframe {
    width: 100%;
    height: 100%;
    border-radius: 0;
    box-shadow: none;
  }
  .workbench .panel {
    width: 100%;
  }
}
