#!/bin/bash
# An Xcode build phase. It edits the built app's Info.plist, never the committed one.
set -euo pipefail

plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
cd "$SRCROOT/.."

settings=$("$NODE_BINARY" --import tsx scripts/printSettings.ts)
key=$("$NODE_BINARY" --print 'JSON.parse(process.argv[1]).iosMapsKey ?? ""' "$settings")
plutil -replace MapsKey -string "$key" "$plist"

# Only a debug build may use plain HTTP, to reach Metro and a server on the desk.
if [[ "$CONFIGURATION" == Debug ]]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$plist"
fi
