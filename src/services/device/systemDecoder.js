import {TurboModuleRegistry} from 'react-native';

/**
 * The operating system's decoder: SystemDecoderModule in ios/Shared and android/.
 *
 * `decodeSection(path, wavPath, startSeconds, durationSeconds)` writes that part
 * of the file's audio as WAV, and resolves with the length of all of it in
 * seconds, or 0 when unknown. It rejects with the `code` 'unsupported',
 * 'noAudio' or 'writeFailed', and may then leave a partial file.
 */
export const systemDecoder = TurboModuleRegistry.getEnforcing('SystemDecoder');
