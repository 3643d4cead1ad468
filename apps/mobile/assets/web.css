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
