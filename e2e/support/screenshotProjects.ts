const LANGUAGES = ['en', 'ur'] as const;
const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];

/** One Playwright project for each language and screen size, named like `screenshots-ur-360`. */
export const SCREENSHOT_PROJECTS = LANGUAGES.flatMap((language) =>
  VIEWPORTS.map((viewport) => ({
    name: `screenshots-${language}-${viewport.width}`,
    testMatch: 'screenshots/*.spec.ts',
    use: { language, viewport, deviceScaleFactor: 2 },
  })),
);
