#!/bin/bash
# Xcode build phase, run through React Native's with-environment.sh.
set -e

react_native_script="$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"

# Sentry's wrapper also uploads the source map, which fails the build without credentials.
if [ -n "$SENTRY_AUTH_TOKEN" ]; then
  exec /bin/bash "$SRCROOT/../node_modules/@sentry/react-native/scripts/sentry-xcode.sh" "$react_native_script"
fi
exec "$react_native_script"
