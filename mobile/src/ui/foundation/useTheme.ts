import { lightTheme } from '@hourwell/theme';
import { createContext, useContext } from 'react';

export const ThemeContext = createContext(lightTheme);

export const useTheme = () => useContext(ThemeContext);
