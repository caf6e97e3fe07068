/**
 * Side views of the vehicles that Ionicons lacks, on a square of `size` dp. Components and the map's
 * images both draw them: `fillPath` with the even-odd rule, `strokePath` with round caps and joins.
 */
export const feederShapes = {
  size: 24,
  strokeWidth: 1.7,
  pathsByMode: {
    tricycle: {
      fillPath:
        'M2 5h9.6l2.6 7.2V16a1 1 0 0 1-1 1h-1.4a4.4 4.4 0 0 0-8.6 0H3a1 1 0 0 1-1-1ZM4 6.4v4.4h7.6L10 6.4Z' +
        'M15 12l2.6-.4 1 2.4-2.6 2.4h-1Z',
      strokePath:
        'M1.6 4.6h14M15.2 8.8H17l2.9 9' +
        'M5 17.8a2.5 2.5 0 1 0 5 0 2.5 2.5 0 1 0-5 0M17.4 17.8a2.5 2.5 0 1 0 5 0 2.5 2.5 0 1 0-5 0',
    },
    shuttle: {
      fillPath:
        'M3 5h14a2 2 0 0 1 1.7 1l2.8 4.8A2.4 2.4 0 0 1 23 13v3a1 1 0 0 1-1 1h-.6a3.9 3.9 0 0 0-7.8 0h-3.2a3.9 3.9 0 0 0-7.8 0H2a1 1 0 0 1-1-1V7a2 2 0 0 1 2-2Z' +
        'M3 7v3.8h4.2V7ZM8.8 7v3.8H13V7ZM14.6 7v3.8h4.6L17 7Z',
      strokePath: 'M4.5 17.4a2 2 0 1 0 4 0 2 2 0 1 0-4 0M15.5 17.4a2 2 0 1 0 4 0 2 2 0 1 0-4 0',
    },
  },
};
