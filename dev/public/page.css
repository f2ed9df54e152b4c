@font-face {
  font-family: BricolageGrotesque-Bold;
  src: url(/fonts/BricolageGrotesque-Bold.ttf);
}
@font-face {
  font-family: Inter-Regular;
  src: url(/fonts/Inter-Regular.ttf);
}
@font-face {
  font-family: Inter-Medium;
  src: url(/fonts/Inter-Medium.ttf);
}
@font-face {
  font-family: Inter-SemiBold;
  src: url(/fonts/Inter-SemiBold.ttf);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #0b0b0b;
  color-scheme: dark;
}

#root {
  display: flex;
  user-select: none;
  -webkit-user-select: none;
  -webkit-tap-highlight-color: transparent;
  /* Two fingers on an app play it, and never zoom the page. */
  touch-action: pan-x pan-y;
}

/* A phone draws neither scroll bars that take space nor focus rings on fields. */
* {
  scrollbar-width: none;
}
input {
  outline: none;
}

/* Chromium throttles touch moves once it takes a sideways drag for a scroll. */
[role='slider'] {
  touch-action: pan-y;
}

/* Gesture Handler blocks scrolling from its views; a phone scrolls from a button. */
[tabindex='0'] {
  touch-action: pan-x pan-y !important;
}

/* On a phone, redrawing an SVG lays out nothing around it. Chromium lays out
   every ancestor unless the SVG's parent is a block. */
[role='slider'] div:has(> svg),
div[data-testid='grain markers'],
svg {
  display: block;
}
[data-testid='grain markers'] {
  contain: strict;
}
[data-testid='grain markers'] > div,
[data-testid='finger layer'] {
  contain: layout size;
}

/* A phone moves a view without repainting what is behind it. */
[data-testid='finger layer'] {
  will-change: transform;
}
