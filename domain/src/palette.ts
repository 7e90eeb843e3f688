// The app and the PDFs share these colours.

const SHARED_COLORS = {
  accent: '#FFB224',
  onAccent: '#1A1200',
  onChrome: '#E8EEF6',
  onChromeMuted: '#9DB0C7',
  chromeRaised: '#1B293E',
  /** A fill that keeps its contrast with white text in both schemes. */
  alarm: '#C4261D',
  onAlarm: '#FFFFFF',
  backdrop: 'rgba(4, 8, 15, 0.7)',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  chrome: '#0B1422',
  background: '#EDF1F6',
  surface: '#FFFFFF',
  surfaceRaised: '#E3E9F1',
  border: '#CBD5E1',
  fieldBorder: '#6F8098',
  text: '#0D1726',
  muted: '#475870',
  info: '#005F76',
  success: '#09623D',
  warning: '#7A4800',
  danger: '#A81F18',
  mutedTint: '#E3E9F1',
  infoTint: '#D8F1F8',
  successTint: '#D9F3E5',
  warningTint: '#FFEDC7',
  dangerTint: '#FDE2DF',
};

export const DARK_COLORS: typeof LIGHT_COLORS = {
  ...SHARED_COLORS,
  chrome: '#060B13',
  background: '#0A111C',
  surface: '#111B2A',
  surfaceRaised: '#1B293E',
  border: '#283850',
  fieldBorder: '#62779A',
  text: '#E8EEF6',
  muted: '#9DB0C7',
  info: '#56D6F0',
  success: '#55DF9F',
  warning: '#FFC257',
  danger: '#FF8D84',
  mutedTint: '#1B293E',
  infoTint: '#0E3040',
  successTint: '#0F3328',
  warningTint: '#382A0E',
  dangerTint: '#401A1C',
};
