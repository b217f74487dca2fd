// Import this before any Google library. Function discovery runs with a
// scrubbed environment, so the launcher's own setting does not reach it.
process.env.METADATA_SERVER_DETECTION = 'none';
