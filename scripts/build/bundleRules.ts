const PRODUCTION_ENTRY = '/index.ts';
const DEVELOPMENT_SOURCE = /^\/(dev|test|scripts)\//;

/** `sources` are those of a bundle's source map: paths from the project root, with a leading slash. */
export function findBundleProblems(platform: string, sources: string[]): string[] {
  // Without this, a change in Metro's path format would make the check pass for any bundle.
  if (!sources.includes(PRODUCTION_ENTRY)) return [`${platform}: the source map does not list ${PRODUCTION_ENTRY}.`];
  return sources
    .filter((source) => DEVELOPMENT_SOURCE.test(source))
    .map((source) => `${platform}: the bundle contains ${source}.`);
}
