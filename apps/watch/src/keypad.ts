export const SCREEN_PX = 176;
export const HEADER_PX = 36;
export const KEY_WIDTH_PX = SCREEN_PX / 3;
export const KEY_HEIGHT_PX = (SCREEN_PX - HEADER_PX) / 4;

export const keys = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '<', '0', 'OK'].map((label, i) => ({
  label,
  x: ((i % 3) + 0.5) * KEY_WIDTH_PX,
  y: HEADER_PX + (Math.floor(i / 3) + 0.5) * KEY_HEIGHT_PX,
}));
