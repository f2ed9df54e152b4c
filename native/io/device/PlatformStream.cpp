#include "io/device/PlatformStream.h"

#if defined(__APPLE__)
#include <AudioToolbox/AudioToolbox.h>
#elif defined(__ANDROID__)
#include <aaudio/AAudio.h>
#endif

namespace sirocco {

bool initializeDevice(const ma_device_config& config, ma_device& device) {
  // The shell's AudioSession owns AVAudioSession.
  ma_context_config contextConfig = ma_context_config_init();
  contextConfig.coreaudio.sessionCategory = ma_ios_session_category_none;
  contextConfig.coreaudio.noAudioSessionActivate = MA_TRUE;
  contextConfig.coreaudio.noAudioSessionDeactivate = MA_TRUE;
  return ma_device_init_ex(nullptr, 0, &contextConfig, &config, &device) == MA_SUCCESS;
}

#if defined(__APPLE__)

// miniaudio limits the unit to the current I/O buffer, but iOS may render 4096 frames at once
// under a locked screen or for another app. Only an uninitialized unit accepts a new limit.
bool allowLargestBlock(ma_device& device) {
  const auto unit = static_cast<AudioUnit>(device.coreaudio.audioUnitPlayback);
  const UInt32 maxFrameCount = 4096;
  return AudioUnitUninitialize(unit) == noErr &&
         AudioUnitSetProperty(unit, kAudioUnitProperty_MaximumFramesPerSlice,
                              kAudioUnitScope_Global, 0, &maxFrameCount,
                              sizeof(maxFrameCount)) == noErr &&
         AudioUnitInitialize(unit) == noErr;
}

#else

bool allowLargestBlock(ma_device& /*device*/) { return true; }

#endif

#if defined(__ANDROID__)

namespace {

// Skips `useStream` on OpenSL ES and after a failed reroute. miniaudio replaces the stream on its
// own thread, under this lock.
template <typename Function>
void accessAAudioStream(ma_device& device, Function useStream) {
  if (device.pContext->backend != ma_backend_aaudio) {
    return;
  }
  ma_mutex_lock(&device.aaudio.rerouteLock);
  if (device.aaudio.pStreamPlayback != nullptr) {
    useStream(static_cast<AAudioStream*>(device.aaudio.pStreamPlayback));
  }
  ma_mutex_unlock(&device.aaudio.rerouteLock);
}

}  // namespace

std::optional<OutputBuffer> getStreamBuffer(ma_device& device) {
  std::optional<OutputBuffer> buffer;
  accessAAudioStream(device, [&](AAudioStream* stream) {
    buffer = OutputBuffer{.burstFrameCount = AAudioStream_getFramesPerBurst(stream),
                          .capacityFrameCount = AAudioStream_getBufferCapacityInFrames(stream),
                          .underrunCount = AAudioStream_getXRunCount(stream)};
  });
  return buffer;
}

void resizeStreamBuffer(ma_device& device, int frameCount) {
  accessAAudioStream(device, [&](AAudioStream* stream) {
    AAudioStream_setBufferSizeInFrames(stream, frameCount);
  });
}

#else

std::optional<OutputBuffer> getStreamBuffer(ma_device& /*device*/) { return std::nullopt; }

void resizeStreamBuffer(ma_device& /*device*/, int /*frameCount*/) {}

#endif

}  // namespace sirocco
