export const colors = {
  background: '#F4F2ED',
  backgroundClear: 'rgba(244, 242, 237, 0)',
  card: '#FFFFFF',
  input: '#FDFCFA',
  inset: '#EDEAE3',
  track: '#E4E0D7',
  dark: '#16130E',
  transparent: 'transparent',

  text: '#16130E',
  textSecondary: '#66625A',
  placeholder: '#716D64',
  textOnDark: '#FFFFFF',
  textSecondaryOnDark: '#B7B2A6',

  action: '#1F7A55',
  actionPressed: '#155C40',
  actionSoft: '#A8DDB9',
  actionSoftClear: 'rgba(168, 221, 185, 0)',
  actionSurface: '#F1FBF5',
  actionHalo: 'rgba(31, 122, 85, 0.18)',
  price: '#155C40',
  accent: '#C43D7A',
  accentSoft: '#F7A8CA',
  danger: '#C0431B',
  dangerText: '#B03A2E',
  star: '#E8B84B',
  glass: '#DCEEFB',

  successTint: '#DCF6E4',
  successText: '#155C40',
  pendingTint: '#FFF1D6',
  pendingText: '#7A5B10',
  failedTint: '#FBE2DE',
  failedText: '#8E2E1E',
  accentTint: '#FDEBF3',
  accentText: '#8E2455',
  neutralTint: '#EDEAE3',
  neutralText: '#5B5750',

  divider: 'rgba(22, 19, 14, 0.07)',
  border: 'rgba(22, 19, 14, 0.11)',
  borderStrong: 'rgba(22, 19, 14, 0.16)',
  sheetScrim: 'rgba(22, 19, 14, 0.42)',
  dialogScrim: 'rgba(22, 19, 14, 0.5)',

  mapLand: '#EAE6DC',
  mapPark: '#CFE6CB',
  mapRoad: '#FFFFFF',
  mapHighway: '#FAE3B0',
  mapWater: '#BFDCEB',
  mapMarket: '#F2E4CE',
} as const;

export type ColorName = keyof typeof colors;

/** Background and foreground pairs, each with a contrast of at least 4.5:1. */
export const tones = {
  success: { background: 'successTint', foreground: 'successText' },
  pending: { background: 'pendingTint', foreground: 'pendingText' },
  failed: { background: 'failedTint', foreground: 'failedText' },
  accent: { background: 'accentTint', foreground: 'accentText' },
  neutral: { background: 'neutralTint', foreground: 'neutralText' },
  urgent: { background: 'danger', foreground: 'textOnDark' },
  action: { background: 'action', foreground: 'textOnDark' },
  dark: { background: 'dark', foreground: 'textOnDark' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof tones;
