#!/bin/bash
# Xcode build phase, run through React Native's with-environment.sh.
set -e

if [ -n "$SENTRY_AUTH_TOKEN" ]; then
  exec /bin/bash "$SRCROOT/../node_modules/@sentry/react-native/scripts/sentry-xcode-debug-files.sh"
fi
