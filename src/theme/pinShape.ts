/** The destination pin, in dp. Its tip is at the bottom centre. */
export const pinShape = {
  width: 30,
  height: 39,
  outlinePath: 'M15 37.5C11 31 2 24.5 2 15a13 13 0 0 1 26 0c0 9.5-9 16-13 22.5Z',
  outlineWidth: 2,
  hole: { x: 15, y: 15, radius: 4.5 },
};
