import {useColorScheme} from 'react-native';

const LIGHT_COLORS = {page: '#FFFFFF', fill: '#EEEEF0', text: '#1C1C1E', secondaryText: '#5F5F66'};
const DARK_COLORS = {page: '#1C1C1E', fill: '#323236', text: '#F2F2F7', secondaryText: '#B0B0B8'};

/** Neutral colours for the views that the operating system, not the app, draws on a phone. */
export function useSystemColors(): typeof LIGHT_COLORS {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
