import { createStore, type StoreApi } from 'zustand/vanilla';

import { snapToRange } from '../../domain/math';
import {
  INTENSITY_RANGE,
  isValidPalette,
  type Palette,
  type PartyConfig,
  type SwatchColor,
} from '../../domain/party/party';
import { reduceStrobe, type StrobeEvent, type StrobeState } from '../../domain/party/strobe';
import type { StoreContext } from '../storeContext';

/** The strobe's rate is part of its state machine. */
type PartyOptions = Omit<PartyConfig, 'strobeHz'>;

interface PartyState extends PartyOptions {
  strobe: StrobeState;
  isScreenOpen: boolean;
  setScreenOpen(isScreenOpen: boolean): void;
  sendStrobeEvent(event: StrobeEvent): void;
  setIntensity(percent: number): void;
  setShakeToggle(shakeToggle: boolean): void;
  /** The palette actions ignore a change that would make the palette invalid. */
  addColor(color: SwatchColor): void;
  replaceColor(oldColor: SwatchColor, newColor: SwatchColor): void;
  removeColor(color: SwatchColor): void;
}

export type PartyStore = StoreApi<PartyState>;

export function createPartyStore({ repo, runWrite }: StoreContext): PartyStore {
  const { strobeHz, ...options } = repo.party.loadConfig();

  const store: PartyStore = createStore((set, get) => ({
    ...options,
    strobe: { status: 'disabled', rateHz: strobeHz },
    isScreenOpen: false,
    setScreenOpen: (isScreenOpen) => set({ isScreenOpen }),
    sendStrobeEvent(event) {
      const previous = get().strobe;
      const strobe = reduceStrobe(previous, event);
      set({ strobe });
      if (strobe.rateHz !== previous.rateHz) saveConfig();
    },
    setIntensity: (percent) => updateOptions({ intensity: snapToRange(percent, INTENSITY_RANGE) }),
    setShakeToggle: (shakeToggle) => updateOptions({ shakeToggle }),
    addColor: (color) => updatePalette([...get().palette, color]),
    replaceColor: (oldColor, newColor) =>
      updatePalette(get().palette.map((color) => (color === oldColor ? newColor : color))),
    removeColor: (color) => updatePalette(get().palette.filter((other) => other !== color)),
  }));

  function saveConfig(): void {
    const { palette, intensity, shakeToggle, strobe } = store.getState();
    runWrite(() =>
      repo.party.saveConfig({ palette, intensity, shakeToggle, strobeHz: strobe.rateHz }),
    );
  }

  function updateOptions(changes: Partial<PartyOptions>): void {
    store.setState(changes);
    saveConfig();
  }

  function updatePalette(palette: Palette): void {
    if (isValidPalette(palette)) updateOptions({ palette });
  }

  return store;
}
