// Runs in the background, behind every other app.
import { send, shared, storage } from './firmware';
import { append, erase, extent, fetch } from './log';
import { powerSensor } from './pulse';
import { startRecording, utcOffsetMin } from './recorder';
import { state } from './state';

interface Notes {
  logId: number;
  clockSetS: number;
}

const NOTES_FILE = 'htracker.json';
const SYSTEM_SETTINGS_FILE = 'setting.json';
const TOLERATED_DRIFT_S = 3;
const DAY_S = 86_400;

function notes(): Notes {
  let kept = storage.readJSON<Notes>(NOTES_FILE, true);
  if (!kept) {
    kept = { logId: Math.floor(Math.random() * 1e9), clockSetS: getTime() };
    storage.writeJSON(NOTES_FILE, kept);
  }
  return kept;
}

function setClock(nowS: number, offsetMin: number): void {
  if (Math.abs(nowS - getTime()) > TOLERATED_DRIFT_S) setTime(nowS);
  const moved = offsetMin !== utcOffsetMin();
  if (moved) {
    // The watch takes its zone from its settings whenever an app opens.
    const settings = storage.readJSON<{ timezone?: number }>(SYSTEM_SETTINGS_FILE, true) || {};
    settings.timezone = offsetMin / 60;
    storage.writeJSON(SYSTEM_SETTINGS_FILE, settings);
    E.setTimeZone(settings.timezone);
  }
  if (moved || Math.abs(nowS - notes().clockSetS) > DAY_S)
    storage.writeJSON(NOTES_FILE, { logId: notes().logId, clockSetS: nowS });
}

shared.healthTracker = {
  fetch,
  setClock,
  status: () => {
    const log = extent();
    return {
      version: APP_VERSION,
      logId: notes().logId,
      clockSetS: notes().clockSetS,
      start: log.start,
      end: log.end,
    };
  },
  eraseLog: () => {
    erase();
    storage.erase(NOTES_FILE);
  },
  setLive: (live) => {
    state.live = live;
    powerSensor(getTime());
  },
  addCalories: (kcal) => {
    append({ at: Math.round(getTime() * 1000), z: utcOffsetMin(), kcal });
    send({ news: true });
  },
};

NRF.on('disconnect', () => shared.healthTracker.setLive(false));
startRecording();
