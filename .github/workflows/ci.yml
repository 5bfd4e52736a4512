name: CI

on:
  push:
    branches: [main]
  pull_request:

permissions:
  contents: read

jobs:
  build:
    runs-on: ubuntu-24.04
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v7
        with:
          persist-credentials: false
      - uses: actions/setup-node@v7
        with:
          node-version: 24
          cache: npm
      - uses: actions/setup-java@v6
        with:
          distribution: temurin
          java-version: 17
          cache: gradle
      - uses: mamba-org/setup-micromamba@v3

      - name: Lint, test and bundle
        run: .ci/run

      # The runner image has the Android SDK.
      - name: Build the debug APK
        run: ./gradlew assembleDebug -PreactNativeArchitectures=arm64-v8a
        working-directory: android
