// The "Calories" app in the watch's launcher.
import { shared } from './firmware';
import { HEADER_PX, KEY_HEIGHT_PX, KEY_WIDTH_PX, keys, SCREEN_PX } from './keypad';

const CONFIRMATION_MS = 1500;

let kcal = 0;

function draw(heading: string): void {
  g.clear(true)
    .setFont('Vector', 24)
    .setFontAlign(0, 0)
    .drawString(heading, SCREEN_PX / 2, HEADER_PX / 2);
  keys.forEach((key) => {
    g.drawRect(
      key.x - KEY_WIDTH_PX / 2,
      key.y - KEY_HEIGHT_PX / 2,
      key.x + KEY_WIDTH_PX / 2,
      key.y + KEY_HEIGHT_PX / 2,
    );
    g.drawString(key.label, key.x + 2, key.y + 2);
  });
}

function save(): void {
  Bangle.setUI({ mode: 'custom', btn: () => load() });
  shared.healthTracker.addCalories(kcal);
  E.showMessage(kcal + ' kcal\nsaved');
  setTimeout(() => load(), CONFIRMATION_MS);
}

/** A number that is too large is cleared, as keeping its first digits would save a wrong one. */
function refuse(): void {
  kcal = 0;
  Bangle.buzz(150);
  draw('1 to ' + MAX_KCAL);
}

function press(label: string): void {
  if (label === 'OK') return kcal > 0 ? save() : refuse();
  kcal = label === '<' ? Math.floor(kcal / 10) : kcal * 10 + Number(label);
  if (kcal > MAX_KCAL) refuse();
  else draw(kcal + ' kcal');
}

Bangle.setUI({
  mode: 'custom',
  btn: () => load(),
  touch: (_side, point) => {
    // The touch panel reaches a little past the display.
    const column = Math.min(2, Math.floor(point.x / KEY_WIDTH_PX));
    const row = Math.min(3, Math.floor((point.y - HEADER_PX) / KEY_HEIGHT_PX));
    const key = keys[row * 3 + column];
    if (key) press(key.label);
  },
});
draw('0 kcal');
