@font-face {
  font-family: Roboto-Regular;
  src: url('../../assets/fonts/Roboto-Regular.ttf');
}
@font-face {
  font-family: Roboto-Medium;
  src: url('../../assets/fonts/Roboto-Medium.ttf');
}
@font-face {
  font-family: Roboto-Bold;
  src: url('../../assets/fonts/Roboto-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
  --inset-top: 44px;
  --inset-bottom: 24px;
}

@media (max-height: 600px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* As on a phone, a multi-line field grows with its text. */
textarea {
  field-sizing: content;
}

/* A page cannot set env(safe-area-inset-*), so this pads the element that measures them. */
body > [style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* Under `display: none` FlashList measures empty rows and mounts them all. */
#root [aria-hidden='true'][style*='display: none'],
#root [hidden][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

#status-bar {
  position: fixed;
  inset: 0 24px auto;
  height: var(--inset-top);
  display: flex;
  align-items: center;
  justify-content: space-between;
  color: white;
  pointer-events: none;
}

#status-bar::before {
  content: attr(data-time);
  font: 14px Roboto-Medium;
}

#status-bar::after {
  content: '\F08BE\F05A9\F0079';
  font: 15px MaterialDesignIcons;
}

@media (prefers-reduced-motion) {
  [style*='transition'] {
    transition-duration: 1ms !important;
  }
}
