/** The file name in assets/presets, without its extension. */
export const FIRST_LAUNCH_PRESET_ID = 'singing-dunes';
export const INIT_PRESET_ID = 'init';

export const PRESET_MIME_TYPE = 'application/xml';

/** Marks the factory presets of the Designer collection. */
export const DESIGNER_TAG = 'designer';
