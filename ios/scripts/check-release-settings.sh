#!/bin/sh
# An Xcode build phase. react-native-config falls back to .env when .env.production is missing,
# so without this check a release could ship the development address.
set -eu

if [ "$CONFIGURATION" != Release ]; then
  exit 0
fi

if ! grep -Eqs "^API_URL=[\"']?https://" "$SRCROOT/../.env.production"; then
  echo "error: API_URL in .env.production must start with https://." >&2
  exit 1
fi
