export const COLORS = {
  background: '#0B0B0B',
  glow: '#7A3414',
  display: '#121212',
  card: '#1E1E1E',
  raised: '#262626',
  border: '#2A2A2A',
  borderStrong: '#3D3D3D',
  track: '#3A3A3A',
  sliderTrack: '#4D4A48',
  scrim: '#000000',
  transparent: 'transparent',
  accent: '#FC6C14',
  accentStart: '#FF6F02',
  accentEnd: '#FF7E85',
  accentBorder: '#B5672F',
  selected: '#3C3129',
  text: '#FDF5E6',
  textActive: '#FFD5A9',
  textSecondary: '#A5A5A5',
  textOnAccent: '#140A04',
  danger: '#FF8A80',
  dangerSurface: '#351A18',
  success: '#7FD6A4',
  // Knobs, the waveform and the keyboard.
  knobTop: '#3B3B3B',
  knobBottom: '#171717',
  knobRim: '#4A4A4A',
  whiteKeyTop: '#CFC6B6',
  whiteKey: '#FDF5E6',
  whiteKeyLabel: '#33240F',
  blackKeyTop: '#0E0E0E',
  blackKey: '#2B2B2B',
  rowLine: '#FFFFFF0D',
  barLine: '#FFFFFF26',
  secondaryCard: '#171717',
  secondaryKnob: '#B9A48E',
  // By a grain's pitch: above its note, at it, and below it.
  grains: ['#FF8FD0', '#FDF5E6', '#54C5CB'],
  // Preset artwork, by category: a dark corner, then the colours it may fade to.
  artwork: {
    pad: ['#E24A00', '#FF7E85', '#FFB054', '#FF8FB8'],
    keys: ['#A5541F', '#FFD5A9', '#F7B977', '#F5A896'],
    bass: ['#4A0F24', '#E8452C', '#D23A66', '#F0732A'],
    lead: ['#7A1F5C', '#FFC94D', '#FF8FD0', '#FFB054'],
    texture: ['#12444F', '#54B5BB', '#6CC49A', '#5F9FE0'],
    pulse: ['#3A2A86', '#FF7E85', '#A99CFF', '#E27FD8'],
    loop: ['#24491F', '#C4D65A', '#8FD08A', '#F2C14E'],
    fx: ['#1B2350', '#F59B42', '#54B5BB', '#C56BE8'],
  },
  recording: '#FF5247',
  // Keyed by a modulation source's `group`.
  modulation: {
    envelope: '#FF7E85',
    lfo: '#54B5BB',
    random: '#FFD5A9',
    midi: '#A99CFF',
    controller: '#A99CFF',
  },
};

export const OPACITY = {
  waveform: 0.5,
  waveGlow: 0.42,
  wavePeaks: 0.5,
  surfaceWaveform: 0.28,
  litWaveform: 0.72,
  outsideRegion: 0.58,
  grains: 0.9,
  tonicRow: 0.045,
  soundingRow: 0.11,
  fingerLine: 0.2,
  ringFace: 0.74,
  pressed: 0.6,
  disabled: 0.38,
  scrim: 0.66,
  artworkLayers: [0.16, 0.55, 0.95],

  // Modulator graphs
  graphFill: 0.3,
  stepBar: 0.16,
  selectedStepBar: 0.5,
  loopRegion: 0.06,
  playhead: 0.35,
};

const FONTS = {
  heading: 'BricolageGrotesque-Bold',
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
};

const TEXT_STYLES = {
  timer: {font: 'heading', size: 36, lineHeight: 42, isTabular: true},
  title: {font: 'heading', size: 24, lineHeight: 30, tracking: -0.6},
  heading: {font: 'heading', size: 17, lineHeight: 22, tracking: -0.3},
  barTitle: {font: 'heading', size: 15, lineHeight: 19, tracking: -0.25},
  body: {font: 'regular', size: 15, lineHeight: 21},
  bodyStrong: {font: 'semiBold', size: 15, lineHeight: 21},
  detail: {font: 'regular', size: 13, lineHeight: 18},
  control: {font: 'semiBold', size: 13, lineHeight: 17},
  label: {font: 'medium', size: 12, lineHeight: 15},
  value: {font: 'semiBold', size: 13, lineHeight: 16, isTabular: true},
  caption: {font: 'medium', size: 11, lineHeight: 14},
  meter: {font: 'medium', size: 11, lineHeight: 14, isTabular: true},
  smallValue: {font: 'semiBold', size: 12, lineHeight: 15, isTabular: true},
};

// Every number below is in points at a UI scale of 100%.
const SPACING = {xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

const RADII = {small: 8, control: 12, card: 16, sheet: 24, pill: 999};

const SIZES = {
  border: 1,
  touchTarget: 44,
  control: 34,
  segment: 30,
  iconSmall: 16,
  icon: 20,
  iconLarge: 28,
  dot: 7,
  tabIcon: 36,
  switchWidth: 50,
  switchHeight: 30,
  switchOnMark: 24,
  switchOffMark: 16,
  cardBadge: 28,
  emptyStateIcon: 64,
  messageWidth: 320,
  sheetWidth: 520,
  wideSheetWidth: 740,
  sheetHandleWidth: 40,
  glowHeight: 300,
  // Presets and recordings.
  presetRow: 68,
  shortPresetRow: 56,
  presetColumnWidth: 300,
  presetSelectorWidth: 460,
  narrowBarWidth: 360,
  searchField: 38,
  progressLine: 2,
  recordMark: 12,
  liveWaveformHeight: 148,
  inputMeterHeight: 6,
  takeButton: 76,
  takeButtonRing: 3,
  // The sample sheet.
  regionView: 168,
  shortRegionView: 128,
  tallRegionView: 240,
  regionViewMinViewHeight: 420,
  sampleColumnWidth: 320,
  regionInset: 12,
  regionGripWidth: 14,
  rulerHeight: 14,
  rulerLabelWidth: 56,
  onsetTick: 5,
  // Knobs, the Panel and the keyboard.
  knobMin: 44,
  knob: 58,
  knobMax: 96,
  knobTravel: 200,
  displayMinHeight: 108,
  waveBar: 2,
  positionHandle: 9,
  keysMin: 64,
  keysMax: 150,
  keyRadius: 4,
  keyGap: 1.5,
  wheelThumb: 22,
  meterWidth: 62,
  levelBarWidth: 3,
  levelBarHeight: 26,
  voiceListWidth: 196,
  scaleMark: 5,
  horizontalWheelsWidth: 200,
  responseCurveHeight: 34,
  // The Play view.
  minPitchRow: 36,
  ring: 52,
  ringLine: 2.5,
  ringGlow: 220,
  grainHead: 2.5,
  grainStreak: 10,
  grainOctave: 54,
  surfaceGrainStreak: 30,
  surfaceGrainScatter: 38,
  surfaceGrainOctave: 64,
  rubTravel: 500,
  playKnob: 52,
  playKnobCell: 64,
  playKnobColumn: 96,

  // Modulators, Matrix and Settings
  graphLine: 2,
  graphInset: 12,
  graphMinHeight: 120,
  playheadDot: 9,
  levelHandle: 16,
  curveHandle: 22,
  loopMarker: 16,
  minStepWidth: 46,
  stepHeaderHeight: 28,
  stepFooterHeight: 50,
  overviewHeight: 28,
  overviewTargetHeight: 36,
  // A step graph lower than this uses the three sizes after it.
  tallStepGraphHeight: 200,
  shortStepHeaderHeight: 20,
  shortStepFooterHeight: 28,
  shortOverviewHeight: 20,
  thumbnailHeight: 32,
  modulatorHeaderMinViewHeight: 620,
  modulatorKnobMinViewHeight: 440,
  modulatorKnob: 68,
  modulatorControlsWidth: 360,
  narrowModulatorControlsWidth: 304,
  lfoToolbarMinViewWidth: 372,
  routeCardWidth: 420,
  amountWidth: 68,
  routeNameWidth: 112,
  sliderTrack: 4,
  sliderThumb: 20,
  maxEdgeWidth: 6,
  slotRowHeight: 96,
  minColumnWidth: 330,
  settingsSingleColumnHeight: 1600,
  meterHeight: 8,
  meterNameWidth: 68,
  tuningGraphHeight: 56,
};

const MIN_VIEW = {width: 320, height: 300};
const TABLET_VIEW = {width: 760, height: 720};
const COMPACT_MAX_HEIGHT = 520;
const SHORT_MAX_HEIGHT = 740;
const TAB_LABELS_MIN_HEIGHT = 620;
const NARROW_MAX_WIDTH = 360;
const WIDE_MIN_WIDTH = 560;

/** The plug-in's preferred view size at a UI scale of 100%. */
export const PLUGIN_VIEW = {width: 800, height: 480};

function mapValues(object, transform) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(value)]),
  );
}

function createTextStyle(style, scale) {
  return {
    fontFamily: FONTS[style.font],
    fontSize: style.size * scale,
    lineHeight: style.lineHeight * scale,
    letterSpacing: (style.tracking ?? 0) * scale,
    ...(style.isTabular && {fontVariant: ['tabular-nums']}),
  };
}

/** Classifies the view by its size in scaled points, so that scale reflows. */
function classifyLayout(width, height) {
  const isCompact = height < COMPACT_MAX_HEIGHT;
  const isWide = width >= WIDE_MIN_WIDTH;
  return {
    isTablet: width >= TABLET_VIEW.width && height >= TABLET_VIEW.height,
    isCompact,
    isShort: height < SHORT_MAX_HEIGHT,
    isNarrow: width < NARROW_MAX_WIDTH,
    isWide,
    isLandscape: width > height,
    hasTabRail: isCompact && isWide,
    hasTabLabels: height >= TAB_LABELS_MIN_HEIGHT,
  };
}

/** `width` and `height` are the root view's size inside the safe area. */
export function createTheme({width, height, uiScale}) {
  const maxScale = Math.min(width / MIN_VIEW.width, height / MIN_VIEW.height);
  const scale = Math.min(uiScale, maxScale);
  const applyScale = value => value * scale;
  return {
    scale,
    colors: COLORS,
    opacity: OPACITY,
    text: mapValues(TEXT_STYLES, style => createTextStyle(style, scale)),
    spacing: mapValues(SPACING, applyScale),
    radii: mapValues(RADII, applyScale),
    sizes: mapValues(SIZES, applyScale),
    layout: {width, height, ...classifyLayout(width / scale, height / scale)},
  };
}
