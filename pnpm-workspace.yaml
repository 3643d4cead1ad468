packages:
  - apps/*
  - packages/*
onlyBuiltDependencies:
  - esbuild
  - node
savePrefix: ''
