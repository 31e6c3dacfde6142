/** Filled SVG paths on a 24 by 24 grid. */
export const GLYPHS = {
  handset:
    'M6.2 3 9 3.4l1.4 4.4-2 1.8a12 12 0 0 0 6 6l1.8-2 4.4 1.4.4 2.8c0 1.7-1.5 3.2-3.2 3.2C10 20.5 3.5 14 3 6.2 3 4.5 4.5 3 6.2 3Z',
  bubble: 'M12 3a9 9 0 1 1-4.2 17L3 21l1.2-4.5A9 9 0 0 1 12 3Z',
  bubbles:
    'M5 3h9a3 3 0 0 1 3 3v5a3 3 0 0 1-3 3H7l-5 3V6a3 3 0 0 1 3-3Zm14 5a3 3 0 0 1 3 3v11l-5-3h-6a3 3 0 0 1-3-3h7a4 4 0 0 0 4-4Z',
  drop: 'M12 2c4 5 7 8.5 7 13a7 7 0 0 1-14 0c0-4.5 3-8 7-13Z',
  bell: 'M12 2a1.5 1.5 0 0 1 1.5 1.5A6 6 0 0 1 18 9.5V14l2.5 4h-17L6 14V9.5a6 6 0 0 1 4.5-6A1.5 1.5 0 0 1 12 2ZM9.3 19.5h5.4a2.7 2.7 0 0 1-5.4 0Z',
  envelope:
    'M4 4.5h16a2 2 0 0 1 2 2l-10 6.5L2 6.5a2 2 0 0 1 2-2ZM2 8.7l10 6.5 10-6.5v8.8a2 2 0 0 1-2 2H4a2 2 0 0 1-2-2Z',
  moon: 'M10 2.5A8 8 0 0 0 21.5 14 9.8 9.8 0 1 1 10 2.5Z',
  calendar:
    'M6 2h2v2h8V2h2v2h1a2 2 0 0 1 2 2v2H3V6a2 2 0 0 1 2-2h1ZM3 9.5h18V19a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2ZM13 14v4h4v-4Z',
  clock: 'M12 2a10 10 0 1 1 0 20 10 10 0 0 1 0-20Zm-1 4v7h6v-2h-4V6Z',
  columns: 'm12 2 10 5v2H2V7ZM4 10.5h3V18H4Zm6.5 0h3V18h-3Zm6.5 0h3V18h-3ZM2 19.5h20V22H2Z',
  note: 'M9 5l11-3v14a3.2 3.2 0 1 1-2-3V7l-7 2v10a3.2 3.2 0 1 1-2-3Z',
  parcel: 'm12 2 8.5 4.3L12 10.6 3.5 6.3ZM3 7.8l8.2 4.2v10L3 17.8Zm18 0v10L12.8 22V12Z',
  flame: 'M12 2c1 4 7 7 7 13a7 7 0 0 1-14 0c0-3 1.5-5 3-6.5.3 1.5 1 2.5 2 3C10 8 10 5 12 2Z',
} as const;

/** A launcher icon as an image URI: a white glyph on a coloured square. */
export function drawIconUri(glyph: string, background: string): string {
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 44 44">' +
    `<rect width="44" height="44" rx="11" fill="${background}"/>` +
    `<path transform="translate(10 10)" fill="#fff" fill-rule="evenodd" d="${glyph}"/></svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
