export * from './createOfflineEngine';
export * from './measurements';
export * from './signals';
export * from './spectrum';
export * from './loudness';
export * from './latency';
