import {createAction, isAnyOf} from '@reduxjs/toolkit';

/** Payload: `{[path]: value}` from the host's automation. */
export const hostParametersChanged = createAction('host/parametersChanged');

/**
 * Payload: `{patch, sampleDescription, recentEdits, settings, tuningTable}`,
 * read from the engine.
 */
export const hostStateLoaded = createAction('host/stateLoaded');

/** The engine already has these changes, so they are not sent back to it. */
export const isHostAction = isAnyOf(hostParametersChanged, hostStateLoaded);
