import { useEffect, useState } from 'react';

import { DeviceActivity } from './DeviceActivity';
import { DeviceSettings } from './DeviceSettings';
import { TestLogins } from './TestLogins';

const TOGGLE_KEY = 'F2';
/** Matches the breakpoint in preview.css, above which the menu fits beside the phone. */
const WIDE_VIEWPORT_QUERY = '(min-width: 760px)';

export function DevelopmentMenu() {
  const [isOpen, setIsOpen] = useState(() => window.matchMedia(WIDE_VIEWPORT_QUERY).matches);

  useEffect(() => {
    const controller = new AbortController();
    const options = { signal: controller.signal };
    window
      .matchMedia(WIDE_VIEWPORT_QUERY)
      .addEventListener('change', ({ matches }) => setIsOpen(matches), options);
    window.addEventListener(
      'keyup',
      ({ key }) => key === TOGGLE_KEY && setIsOpen((wasOpen) => !wasOpen),
      options,
    );
    return () => controller.abort();
  }, []);

  if (!isOpen) {
    return null;
  }
  return (
    <aside className="preview-menu" aria-label="Development menu">
      <TestLogins />
      <DeviceSettings />
      <DeviceActivity />
    </aside>
  );
}
