/* global caches, self */
import { join } from 'node:path';
import { generateSW } from 'workbox-build';

// Workbox copies each route's functions into the worker as text, so they can use nothing else in this file.
// A new worker waits until every tab has closed, and only then deletes the older builds' files. Until
// then the cache holds several builds, and these routes serve all of them.
const pageRoute = {
  // The office page needs the backend anyway, so it always comes from there.
  urlPattern: ({ sameOrigin, url }) => sameOrigin && !/^\/(api|office)(\/|$)|\.[^/]+$/i.test(url.pathname),
  handler: async ({ request }) => {
    const cache = await caches.open(`workbox-precache-v2-${self.registration.scope}`);
    const pagesOldestFirst = await cache.matchAll('/index.html', { ignoreSearch: true, ignoreVary: true });
    return pagesOldestFirst.at(-1) ?? fetch(request);
  },
};

const otherBuildsRoute = {
  urlPattern: ({ sameOrigin, url }) => sameOrigin && /^\/(_expo|assets|fonts)\//.test(url.pathname),
  handler: async ({ request }) => (await caches.match(request, { ignoreVary: true })) ?? fetch(request),
};

/** Workbox saves files one by one. With the page last, a download that is cut short is never launched. */
function pageLast(entries) {
  const isPage = ({ url }) => url === 'index.html';
  return { manifest: entries.toSorted((a, b) => isPage(a) - isPage(b)) };
}

/** Writes sw.js into the web build. It saves the parents' app on the device, and nothing of the API. */
export async function writeServiceWorker(outDir) {
  const { warnings } = await generateSW({
    swDest: join(outDir, 'sw.js'),
    globDirectory: outDir,
    globPatterns: ['index.html', '{_expo,assets,fonts}/**/*.{js,css,png,woff2}'],
    // A parent's browser never shows the office page, the phone's app icons or the router's own screens.
    globIgnores: ['_expo/**/*[Oo]ffice*', 'assets/assets/icons/**', 'assets/_node_modules/**'],
    // These names hold a hash, so the browser's own cache can supply what the page has just loaded.
    dontCacheBustURLsMatching: /^(_expo|assets|fonts)\//,
    maximumFileSizeToCacheInBytes: 10_000_000,
    manifestTransforms: [pageLast],
    directoryIndex: null,
    runtimeCaching: [pageRoute, otherBuildsRoute],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  // A warning means that a file was left out, and the app might not open offline.
  if (warnings.length) throw new Error(warnings.join('\n'));
}
