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
/* The navigators hide a screen with display: none, or leave it drawn under the next. This keeps
   its layout for a quick return, and takes it out of painting and of the keyboard's reach. */
div[aria-hidden='true']:has(main) {
  display: flex !important;
  content-visibility: hidden;
  pointer-events: none;
}
