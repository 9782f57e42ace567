#!/usr/bin/env bash
# Builds the release JavaScript bundle and its Hermes bytecode in build/android. Needs no Android SDK.
set -euo pipefail
cd "$(dirname "$0")/.."

output_directory=build/android
bundle_path=$output_directory/index.android.bundle
rm -rf "$output_directory"
mkdir -p "$output_directory"

npx react-native bundle --platform android --dev false --minify false --entry-file index.js \
    --bundle-output "$bundle_path" --assets-dest "$output_directory" \
    --sourcemap-output "$bundle_path.map"

node - "$bundle_path.map" <<'SCRIPT'
const sourceMap = JSON.parse(require('node:fs').readFileSync(process.argv[2]));
const sources = sourceMap.sources.map((source) => require('node:path').relative('.', source));
const unexpectedSources = sources.filter((source) => /^(dev|test|node_modules\/react-native-web)\//.test(source));
if (!sources.includes('index.js')) {
    throw new Error('check release bundle: the source map does not list index.js');
}
if (unexpectedSources.length > 0) {
    throw new Error(`check release bundle: it contains ${unexpectedSources.join(', ')}`);
}
SCRIPT

case "$(uname)" in
    Darwin) hermesc_directory=osx-bin ;;
    *) hermesc_directory=linux64-bin ;;
esac
"node_modules/hermes-compiler/hermesc/$hermesc_directory/hermesc" -O -w -emit-binary -out "$bundle_path.hbc" "$bundle_path"
ls -l "$bundle_path.hbc"
