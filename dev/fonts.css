@font-face {
  font-family: 'JetBrains Mono';
  font-weight: 400;
  font-style: normal;
  src: url('../assets/fonts/JetBrainsMono-Regular.ttf');
}
@font-face {
  font-family: 'JetBrains Mono';
  font-weight: 400;
  font-style: italic;
  src: url('../assets/fonts/JetBrainsMono-Italic.ttf');
}
@font-face {
  font-family: 'JetBrains Mono';
  font-weight: 600;
  font-style: normal;
  src: url('../assets/fonts/JetBrainsMono-SemiBold.ttf');
}
@font-face {
  font-family: 'JetBrains Mono';
  font-weight: 700;
  font-style: normal;
  src: url('../assets/fonts/JetBrainsMono-Bold.ttf');
}
@font-face {
  font-family: 'JetBrains Mono';
  font-weight: 700;
  font-style: italic;
  src: url('../assets/fonts/JetBrainsMono-BoldItalic.ttf');
}
@font-face {
  font-family: 'PressStart2P-Regular';
  src: url('../assets/fonts/PressStart2P-Regular.ttf');
}
