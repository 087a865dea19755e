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
