/** What a project in playwright.config.ts can set. */
export interface FixtureOptions {
  hasLargeText: boolean;
}
