:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  color-scheme: light dark;
  font-synthesis: none;
}

/* A small phone with a home button. */
@media (max-height: 670px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
  .home-bar {
    display: none;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
  flex-direction: column;
}

/* A phone has overlay scroll bars and draws no focus ring around a text field. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
body > div[style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

[data-font-scaled] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}

.viewfinder {
  position: absolute;
  width: 100%;
  height: 100%;
  background: #1c2229;
}

#system-ui > * {
  position: fixed;
  z-index: 100000;
}

/* Blending keeps the bars visible on any background. */
.status-bar,
.home-bar {
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}
/* Over a modal's scrim, blending would give yellow. */
body:has([aria-modal]) .status-bar {
  mix-blend-mode: normal;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 4px;
  height: var(--inset-top);
  padding: 0 28px;
  font: 14px Inter-SemiBold;
}
.status-bar::before {
  content: attr(data-time);
  flex: 1;
}

.home-bar {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.prompt-backdrop {
  inset: 0;
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 40%);
}
.prompt {
  display: grid;
  width: 270px;
  overflow: hidden;
  border-radius: 14px;
  background: light-dark(#f2f2f2, #2c2c2e);
  text-align: center;
}
.prompt p {
  margin: 20px;
  font: 17px/22px Inter-SemiBold;
}
.prompt button {
  height: 46px;
  border: 0;
  border-top: 1px solid light-dark(#d1d1d6, #48484a);
  background: none;
  color: light-dark(#0060d0, #64a9ff);
  font: 16px Inter-Regular;
  cursor: pointer;
}

/* A multiline field grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}
