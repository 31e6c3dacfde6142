export const patterns = {
  toneSaveFailed:
    'An alert sound could not be saved. Free some storage space; Beckon will try again.',
} as const;
