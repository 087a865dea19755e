// The browser's rules. On a phone, twrnc reads the same classes at run time.
const tailwindcss = {
  content: [`${__dirname}/{app,src}/**/*.js`],
  // The kit builds these from a colour's name.
  safelist: ['text-white', { pattern: /^text-(gray|indigo|emerald|amber|red)-[4-9]00$/ }],
  // Plain colours, without a custom property for each to resolve.
  corePlugins: { backgroundOpacity: false, borderOpacity: false, textOpacity: false },
};

module.exports = { plugins: { tailwindcss } };
