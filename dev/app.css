@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/500.css';
@import '@fontsource/roboto/600.css';
@import '@fontsource/roboto/700.css';

@font-face {
  font-family: 'JetBrainsMonoNL-Regular';
  src: url('../assets/fonts/JetBrainsMonoNL-Regular.ttf');
}

@font-face {
  font-family: 'SnipwellSymbols-Outline';
  src: url('../assets/fonts/SnipwellSymbols-Outline.ttf');
}

@font-face {
  font-family: 'SnipwellSymbols-Filled';
  src: url('../assets/fonts/SnipwellSymbols-Filled.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  color-scheme: dark;
  color: #f0f6fc;
  background: #0d1117;
  font-family: Roboto, sans-serif;
}

#root {
  display: flex;
}

/* Phones draw no permanent scroll bars, and no focus ring around inputs. */
* {
  scrollbar-width: none;
}

input:not([type='checkbox']),
textarea {
  outline: none;
}

/* React Navigation hides an inactive screen with display: none, in which FlashList would mount every row. */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.notice {
  margin: auto;
  padding: 24px;
  text-align: center;
}

/* A native multiline input grows with its text. */
textarea {
  field-sizing: content;
}
