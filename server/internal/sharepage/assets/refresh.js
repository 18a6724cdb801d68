// Replaces the page's content in place. A reload would lose the last known
// position to the browser's error page whenever the network fails.
const REFRESH_INTERVAL_MS = 5000;
const REQUEST_TIMEOUT_MS = 15000;

async function fetchContent() {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const response = await fetch(location.href, { signal: controller.signal });
  if (!response.ok && response.status !== 404) {
    throw new Error(`refresh returned status ${response.status}`);
  }
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  return page.querySelector('main');
}

async function refresh() {
  const offlineBanner = document.getElementById('offline');
  try {
    const content = await fetchContent();
    const focusedLink = document.activeElement.getAttribute('href');
    document.querySelector('main').replaceWith(document.adoptNode(content));
    for (const link of content.querySelectorAll('a')) {
      if (link.getAttribute('href') === focusedLink) {
        link.focus({ preventScroll: true });
      }
    }
    offlineBanner.hidden = true;
  } catch (error) {
    console.warn(error);
    offlineBanner.hidden = false;
  }
  if (!document.getElementById('invalid')) {
    setTimeout(refresh, REFRESH_INTERVAL_MS);
  }
}

setTimeout(refresh, REFRESH_INTERVAL_MS);
