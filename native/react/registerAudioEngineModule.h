#pragma once

namespace sirocco {

// Makes the "AudioEngine" TurboModule available to every React host of this process.
// Main thread, before the first host starts.
void registerAudioEngineModule();

}  // namespace sirocco
