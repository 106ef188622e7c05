#!/bin/bash
# Xcode build phase. Lets a debug build reach Metro and the development server over HTTP.
# It edits the built Info.plist, so the source file, and with it a release, stays HTTPS-only.
set -e

if [ "$CONFIGURATION" = Debug ]; then
  plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$plist_path"
  plutil -replace NSLocalNetworkUsageDescription -string 'Connects to the development server.' "$plist_path"
fi
