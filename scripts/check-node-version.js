// Plain JavaScript, because older Node versions cannot run TypeScript files.
const MIN_MAJOR_VERSION = 24;

if (Number.parseInt(process.versions.node, 10) < MIN_MAJOR_VERSION) {
  console.error(`Node ${MIN_MAJOR_VERSION} or later is required; this is Node ${process.versions.node}.`);
  process.exit(1);
}
