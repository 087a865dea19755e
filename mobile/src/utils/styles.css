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
  position: relative;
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
.box > input,
.box > textarea {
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

.safe-area {
  padding: env(safe-area-inset-top) env(safe-area-inset-right) env(safe-area-inset-bottom)
    env(safe-area-inset-left);
}

textarea {
  field-sizing: content;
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
