import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

// Fetching the rest of the app waits until the first screen has had the network to itself.
const REGISTER = `addEventListener('load', () =>
  setTimeout(() => navigator.serviceWorker?.register('/sw.js').catch(console.warn), 1500),
);
`;
const SCRIPT_TAG = '<script src="/register-sw.js" defer></script>';

/**
 * Lets the exported web app in `folder` open with no network. Every file is kept on the first
 * visit. The page itself is asked of the server first, so a reload brings a new version at once.
 */
export async function addServiceWorker(folder) {
  const page = join(folder, 'index.html');
  const html = (await readFile(page, 'utf8')).replace(SCRIPT_TAG, '');
  await writeFile(page, html.replace('</body>', `${SCRIPT_TAG}</body>`));
  await writeFile(join(folder, 'register-sw.js'), REGISTER);

  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: ['**/*.{gz,br,map}', 'metadata.json'],
    swDest: join(folder, 'sw.js'),
    dontCacheBustURLsMatching: /[.-][0-9a-f]{16,}[.@]/,
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
    directoryIndex: null,
    runtimeCaching: [
      {
        urlPattern: ({ request, url }) =>
          request.mode === 'navigate' && !url.pathname.startsWith('/api/'),
        handler: 'NetworkOnly',
        options: {
          precacheFallback: { fallbackURL: '/index.html' },
          plugins: [
            {
              // A connection that is there but carries nothing counts as none.
              requestWillFetch: ({ request }) =>
                new Request(request, { signal: AbortSignal.timeout(3000) }),
              // A proxy answers for a server that is down.
              fetchDidSucceed: ({ response }) => {
                if (response.status >= 500) throw new Error(`Status ${response.status}`);
                return response;
              },
            },
          ],
        },
      },
    ],
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
