const SHARED_COLORS = {
  primary: '#8A3FFC',
  primaryDeep: '#5E1BDB',
  onPrimary: '#FFFFFF',
  heroEnd: '#1A1C29',
  heroInset: 'rgba(0, 0, 0, 0.25)',
  heroControl: 'rgba(255, 255, 255, 0.12)',
  heroBorder: 'rgba(255, 255, 255, 0.2)',
  paper: '#FFFFFF',
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  page: '#090A0F',
  card: '#12131A',
  raised: '#181A24',
  border: '#232634',
  outline: '#62688A',
  text: '#FFFFFF',
  textSecondary: '#9BA1A8',
  primaryText: '#B07CFF',
  success: '#00D26A',
  warning: '#FFB648',
  danger: '#FF5C74',
  info: '#629BFF',
  scrim: 'rgba(0, 0, 0, 0.75)',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  page: '#F8F9FA',
  card: '#FFFFFF',
  raised: '#F1F3F5',
  border: '#E4E7EC',
  outline: '#828B9B',
  text: '#1C1E21',
  textSecondary: '#555C69',
  primaryText: '#5E1BDB',
  success: '#00702F',
  warning: '#855900',
  danger: '#B80000',
  info: '#0052DC',
  scrim: 'rgba(0, 0, 0, 0.4)',
};
