export const CONDITIONS_COLORS = {
  clear: 'sunrise',
  partlyCloudy: 'temperature',
  overcast: 'muted',
  rainLikely: 'precipitation',
}
