export interface Lockfile {
  /** Keyed by installation path. The path of the app itself is the empty string. */
  packages: Record<
    string,
    {dependencies?: Record<string, string>; optionalDependencies?: Record<string, string>; dev?: boolean}
  >;
}

/** Dependencies of the app's libraries that run on Node only. Neither they nor their dependencies are in a release. */
const NODE_ONLY_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@expo\/(cli|config|config-plugins|env|fingerprint|image-utils|local-build-cache-provider)$/,
  /^@expo\/(metro|metro-config|require-utils|schema-utils)$/,
  /^@(jridgewell|types)\//,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(babel-preset-expo|expo-modules-autolinking|expo-modules-cli|flow-parser|hermes-compiler|metro-source-map)$/,
  /^(convert-source-map|find-up|picocolors|plist|tinyglobby|ws|xml2js|yargs)$/,
  /^(follow-redirects|form-data|https-proxy-agent)$/,
];

function getDependencyNames({packages}: Lockfile, packageName: string): string[] {
  return Object.entries(packages)
    .filter(([installationPath, {dev}]) => !dev && installationPath.endsWith(`node_modules/${packageName}`))
    .flatMap(([, {dependencies, optionalDependencies}]) => Object.keys({...dependencies, ...optionalDependencies}));
}

/** Returns the names of the app's direct dependencies and of everything that they depend on at run time. */
export function getShippedPackageNames(lockfile: Lockfile): Set<string> {
  const names = new Set(Object.keys(lockfile.packages['']?.dependencies ?? {}));
  // The iteration also visits the names that it adds.
  for (const name of names) {
    getDependencyNames(lockfile, name)
      .filter(dependencyName => !NODE_ONLY_PATTERNS.some(pattern => pattern.test(dependencyName)))
      .forEach(dependencyName => names.add(dependencyName));
  }
  return names;
}
