/** Formats milliseconds as m:ss. */
export const formatDuration = durationMs => {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
};
