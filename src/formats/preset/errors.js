import {UserError} from '../../utils/UserError';

/** The text is something other than a preset. */
export class NotPresetError extends UserError {
  constructor(detail) {
    super("This file doesn't contain a preset.", detail);
  }
}

/** The text is a preset with a defect, which `detail` names. */
export class InvalidPresetError extends UserError {
  constructor(detail) {
    super("Can't read this preset", detail);
  }
}
