@import './fonts.css';

:root {
  color-scheme: light dark;
}
body {
  margin: 0;
  height: 100dvh;
  display: flex;
  align-items: center;
  justify-content: center;
  font:
    13px/20px 'JetBrains Mono',
    monospace;
}
#phone {
  position: relative;
  width: 100%;
  height: 100%;
  overflow: clip;
}
#app {
  display: flex;
  height: 100%;
  isolation: isolate;
}
.message {
  margin: auto;
  padding: 20px;
  text-align: center;
}

/* What phones do by themselves: text is not selectable, and a multiline field grows. */
#app {
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}
#app textarea {
  field-sizing: content;
}
#app textarea,
#app input {
  outline: none;
}
#app * {
  scrollbar-width: none;
}

#notifications {
  position: absolute;
  inset: 8px 8px auto;
  display: grid;
  gap: 8px;
}
.banner {
  display: flex;
  flex-wrap: wrap;
  border-radius: 16px;
  background: #2b2d31;
  box-shadow: 0 4px 16px #0006;
}
.banner button {
  padding: 12px 16px;
  border: 0;
  background: none;
  color: #fff;
  font: 14px/20px sans-serif;
  text-align: start;
  cursor: pointer;
}
.banner button:first-child {
  width: 100%;
  padding-bottom: 0;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.banner strong {
  display: block;
}

#panel aside {
  width: 300px;
  max-height: 96dvh;
  margin-left: 32px;
  overflow: auto;
}
#panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 8px;
  min-width: 0;
  margin: 0 0 8px;
  border: 1px solid #8886;
  border-radius: 8px;
}
#panel label,
#panel output {
  width: 100%;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
#panel button,
#panel select {
  font: inherit;
}

@media (min-width: 760px) {
  #phone {
    width: 390px;
    height: min(844px, 100dvh - 32px);
    border: 8px solid #333;
    border-radius: 32px;
  }
}

/* A covered screen keeps its size on a phone. At size 0, FlashList would mount all of its rows. */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
