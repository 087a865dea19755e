// Text, because the build links every CSS file into the page that parents load. All of it is black on white.
export const PRINT_STYLE = `
  .paper { display: none; }
  @page { margin: 14mm; }
  @media print {
    html, body, #root { height: auto; overflow: visible; background: none; }
    body:has(> .paper) > :not(.paper) { display: none !important; }

    /* The browser's own Print command gets the whole screen, not just the part that is scrolled into view. */
    #root :has(main), #root main, #root main > * { position: static; overflow: visible; flex-basis: auto; }

    .paper { display: block; font: 10.5pt/1.35 Inter, Arial, sans-serif; color: black; overflow-wrap: anywhere; }
    .paper * { margin: 0; padding: 0; }
    .paper table { width: 100%; border-collapse: collapse; table-layout: fixed; }
    .paper .sheet + .sheet { break-before: page; }
    .paper header {
      display: grid; grid-template-columns: 1fr auto; align-items: baseline; gap: 0 6mm;
      margin-bottom: 2mm; padding-bottom: 2mm; border-bottom: 2px solid;
    }
    .paper header > :nth-child(even) { text-align: right; }
    .paper h1 { font-size: 22pt; line-height: 1.2; }
    .paper h2 { margin: 5mm 0 1.5mm; font-size: 13pt; break-after: avoid; }
    .paper .ruled { width: calc(100% - 2px); }
    .paper .ruled th { font-size: 9pt; text-align: left; }
    .paper .ruled :is(th, td) { padding: 1.2mm 2mm; border: 1px solid; vertical-align: top; }
    .paper .ruled b { font-size: 12pt; }
    .paper .ruled tr, .paper li { break-inside: avoid; }
    .paper ul { column-gap: 5mm; list-style: none; }
    .paper li { position: relative; padding: 0.4mm 0 0.4mm 5mm; font-size: 10pt; }
    .paper li::before {
      content: ''; position: absolute; left: 0; top: 1.2mm; width: 2.8mm; height: 2.8mm; border: 1px solid;
    }
    .paper small { display: inline-block; margin-left: 1mm; }
    .paper small, .paper li p, .paper .tag { font-size: 8.5pt; }
    .paper .dense { columns: 3; }
    .paper .roomy { columns: 2; }
    .paper .roomy li { padding-bottom: 1.6mm; font-size: 11pt; font-weight: 600; }
    .paper .roomy small { font-size: 10pt; font-weight: 400; }
    .paper .tag { display: inline-block; margin-left: 1mm; padding: 0 1mm; border: 1px solid; }
    .paper .warning { margin-top: 1mm; padding-left: 2mm; border-left: 1.2mm solid; font-weight: bold; }
  }`;
