const ENTRY_PATH = 'index.ts';
const DEVELOPMENT_PATH_PATTERN = /^(dev|tests|scripts|benchmarks)\//;

/** The members of `sourcePaths` that a release must not contain. */
export function findDevelopmentSources(sourcePaths: string[]): string[] {
  if (!sourcePaths.includes(ENTRY_PATH)) {
    throw new Error(
      `sourcePaths lacks ${ENTRY_PATH}; expected paths relative to the project root.`,
    );
  }
  return sourcePaths.filter((sourcePath) => DEVELOPMENT_PATH_PATTERN.test(sourcePath));
}
