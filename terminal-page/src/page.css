@import '@xterm/xterm/css/xterm.css';

@font-face {
  font-family: 'JetBrains Mono';
  font-weight: 400;
  src: url('@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf');
}

@font-face {
  font-family: 'JetBrains Mono';
  font-weight: 700;
  src: url('@expo-google-fonts/jetbrains-mono/700Bold/JetBrainsMono_700Bold.ttf');
}

/* A fixed body gives WKWebView nothing to scroll when the keyboard opens. */
body {
  position: fixed;
  inset: 0;
  margin: 0;
  overflow: hidden;
  font-variant-ligatures: none;
  touch-action: none;
  user-select: none;
  text-size-adjust: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
}

/* The fit addon reserves the right margin for the scroll bar. */
.terminal-container {
  position: absolute;
  inset: 8px 0 4px 10px;
}

.xterm .xterm-viewport {
  display: none;
}

/* A touch stops delivering events when its target is removed, and rows are replaced on render. */
.xterm .xterm-rows,
.xterm .xterm-selection,
.xterm .xterm-decoration-container {
  pointer-events: none;
}

.xterm .xterm-scrollable-element > .scrollbar > .slider {
  width: 4px !important;
  margin-left: 7px;
  border-radius: 2px;
}

.xterm .xterm-helper-textarea {
  /* Until the cursor moves the field has no size, and Chromium then breaks a composition. */
  left: 0;
  min-width: 8px;
  min-height: 16px;

  /* iOS draws the caret of a transparent field, and ignores typing where selection is disabled. */
  font-size: 16px;
  caret-color: transparent;
  user-select: text;
}

.composition-preview {
  position: absolute;
  z-index: 10;
  max-width: 100%;
  background: var(--background);
  color: var(--foreground);
  font: var(--font);
  text-decoration: underline;
  white-space: pre-wrap;
  pointer-events: none;
}

/* The 44 px touch target surrounds a 14 px knob at the corner of the selection. */
.selection-handle {
  position: absolute;
  z-index: 20;
  width: 44px;
  height: 44px;
  margin-left: -22px;
}

.selection-handle::before,
.selection-handle::after {
  position: absolute;
  background: var(--accent);
  content: '';
}

.selection-handle::before {
  left: 21px;
  width: 2px;
  height: var(--cell-height);
}

.selection-handle::after {
  left: 15px;
  width: 14px;
  height: 14px;
  border-radius: 50%;
}

.selection-handle[data-edge='start'] {
  margin-top: -34px;

  &::before {
    top: 34px;
  }

  &::after {
    top: 21px;
  }
}

.selection-handle[data-edge='end'] {
  margin-top: -10px;

  &::before {
    bottom: 34px;
  }

  &::after {
    bottom: 21px;
  }
}

.screen-text {
  position: absolute;
  inset: 0;
  overflow: hidden;
  opacity: 0;
  font: var(--font);
  white-space: pre-wrap;
  pointer-events: none;
}
