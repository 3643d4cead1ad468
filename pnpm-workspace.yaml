packages:
  - apps/*
  - packages/*
onlyBuiltDependencies:
  - esbuild
  - node
patchedDependencies:
  '@react-navigation/bottom-tabs@7.24.0': patches/@react-navigation__bottom-tabs@7.24.0.patch
savePrefix: ''
