const TOOLING_SOURCE_PATTERNS = [
  /^\/?(dev|e2e|testing|benchmarks)\//,
  /\.test\.tsx?$/,
  /\/node_modules\/(canvaskit-wasm|idb-keyval|react-native-web)\//,
];

/** Returns the `sources` of a source map that belong to development tooling. */
export function findToolingSources(sources: readonly string[]): string[] {
  return sources.filter((source) => TOOLING_SOURCE_PATTERNS.some((each) => each.test(source)));
}
