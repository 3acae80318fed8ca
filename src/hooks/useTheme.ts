import { createContext, useContext } from 'react';

import { DEFAULT_SETTINGS } from '../domain/settings';
import { type Theme, THEMES } from '../theme/themes';

/** The default applies to the screens shown before the settings are loaded. */
export const ThemeContext = createContext(THEMES[DEFAULT_SETTINGS.theme]);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
