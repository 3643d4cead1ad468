@font-face {
  font-family: 'Geist-Regular';
  src: url('./fonts/Geist-Regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: 'Geist-SemiBold';
  src: url('./fonts/Geist-SemiBold.ttf');
  font-display: swap;
}
@font-face {
  font-family: 'GeistMono-Medium';
  src: url('./fonts/GeistMono-Medium.ttf');
  font-display: swap;
}
@font-face {
  font-family: 'SpaceGrotesk-SemiBold';
  src: url('./fonts/SpaceGrotesk-SemiBold.ttf');
  font-display: swap;
}
html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
}
#root {
  display: flex;
}
.scenes {
  position: relative;
  flex: 1;
}
.scene {
  position: absolute;
  inset: 0;
  contain: strict;
}
/* Keeps its layout for a quick return, and is out of painting and of the keyboard's reach. */
.scene[aria-hidden='true'] {
  z-index: -1;
  content-visibility: hidden;
}

/* React Native's defaults, for src/platform/plainViews.web.tsx. :where lets any style overrule them. */
:where(.plain-view, .plain-text) {
  box-sizing: border-box;
  min-width: 0;
  min-height: 0;
  margin: 0;
  padding: 0;
  border: 0 solid;
  background-color: transparent;
}
:where(.plain-view) {
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
}
:where(.plain-scroll) {
  flex: 1 1 auto;
  overflow: hidden auto;
}
:where(.plain-text) {
  font-weight: normal;
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
  unicode-bidi: plaintext;
}
:where(.one-line) {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
:where(.some-lines) {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  max-width: 100%;
  overflow: clip;
}
:where(.plain-button) {
  /* With a paint layer of its own, the pressed look needs no layout and no painting. */
  isolation: isolate;
  touch-action: manipulation;
  -webkit-user-select: none;
  user-select: none;
}
:where(.plain-button:not(:disabled)) {
  cursor: pointer;
}
.plain-button:not(:disabled):active {
  opacity: 0.65;
}
