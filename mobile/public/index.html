<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#ffffff" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f9fafb;
      }
      #root {
        display: flex;
      }
      /* React Native's defaults, for the kit's bare elements. */
      :where(.box, .text) {
        box-sizing: border-box;
        border: 0 solid;
      }
      :where(.box) {
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        align-content: flex-start;
        min-width: 0;
        min-height: 0;
      }
      :where(.text) {
        text-align: start;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      i[data-glyph] {
        flex: none;
        width: 1em;
        font-family: Ionicons;
        font-style: normal;
        line-height: 1;
      }
      i[data-glyph]::before {
        content: attr(data-glyph);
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
        outline: 2px solid #4f46e5;
        outline-offset: 2px;
      }
      /* A field's own frame shows its focus, and headings are focused only to be read out. */
      input:focus-visible:not([type='checkbox']),
      textarea:focus-visible,
      [tabindex='-1']:focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>School Pickup needs JavaScript. School Pickup necesita JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
