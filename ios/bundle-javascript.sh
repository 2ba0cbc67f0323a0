#!/bin/bash
# An Xcode build phase. Given a token, it also sends Sentry the source map and symbols.
set -euo pipefail

bundle="$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
sentry="$SRCROOT/../node_modules/@sentry/react-native/scripts"

if [[ -n "${SENTRY_AUTH_TOKEN:-}" ]]; then
  /bin/bash "$sentry/sentry-xcode.sh" "$bundle"
  /bin/bash "$sentry/sentry-xcode-debug-files.sh"
else
  "$bundle"
fi
