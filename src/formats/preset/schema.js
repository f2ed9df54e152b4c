export const PRESET_VERSION = 1;

/** The element name of one item, by the name of its list. */
export const ITEM_NAMES = {
  filters: 'filter',
  envelopes: 'envelope',
  steps: 'step',
  lfos: 'lfo',
  modSlots: 'modSlot',
  tags: 'tag',
};
