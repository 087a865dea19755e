html,
body,
#root {
  height: 100%;
}
html {
  /* Tailwind's spacing is in rem, and a phone's is 16 points to the rem. */
  font-size: 16px;
}
body {
  margin: 0;
  overflow: hidden;
  background: theme('colors.gray.50');
}
#root {
  display: flex;
}

/* React Native's defaults, for the kit's bare elements. */
.box,
.text {
  box-sizing: border-box;
  margin: 0;
  border: 0 solid;
}
.box {
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
}
.text {
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
  unicode-bidi: plaintext;
}
.text,
.input-frame > input,
.input-frame > textarea {
  font-family: Inter, system-ui, sans-serif;
}
.pressable {
  appearance: none;
  padding: 0;
  background: none;
  touch-action: manipulation;
}
.pressable:enabled {
  cursor: pointer;
}

.icon {
  flex: none;
  width: 1em;
  font-family: Ionicons;
  font-style: normal;
  line-height: 1;
}
.icon::before {
  content: attr(data-glyph);
}

.stacked {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  contain: strict;
}
/* Unlike display: none, this keeps a covered screen's layout, so going back to it only paints. */
.stacked[aria-hidden='true'] {
  content-visibility: hidden;
}
@supports not (content-visibility: hidden) {
  .stacked[aria-hidden='true'] {
    visibility: hidden;
  }
}

.safe-area {
  padding: env(safe-area-inset-top) env(safe-area-inset-right) env(safe-area-inset-bottom)
    env(safe-area-inset-left);
}

/* A screen's sections each keep their paint, so a keystroke repaints only its own. */
main > *,
.gap-4 > * {
  isolation: isolate;
}

.input-frame {
  flex: 1;
  min-width: 0;
}
/* Contained, so that a keystroke lays out and paints the input alone. */
.input-frame > input {
  display: block;
  width: 100%;
  height: 48px;
  padding-block: 0;
  contain: strict;
  will-change: transform;
}
.input-frame > textarea {
  display: block;
  width: 100%;
}

:focus-visible {
  outline: 2px solid theme('colors.indigo.600');
  outline-offset: 2px;
}
/* A field's own frame shows its focus, and headings are focused only to be read out. */
input:focus-visible:not([type='checkbox']),
textarea:focus-visible,
[tabindex='-1']:focus-visible {
  outline: none;
}

@tailwind utilities;
