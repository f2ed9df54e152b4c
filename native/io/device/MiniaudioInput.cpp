#include <utility>

#include "io/device/AudioInput.h"
#include "io/device/PlatformStream.h"
#include "io/miniaudio/MiniaudioApi.h"

namespace sirocco {
namespace {

class MiniaudioInput final : public AudioInput {
 public:
  ~MiniaudioInput() override { close(); }

  std::optional<double> open(CaptureCallback capture) override {
    capture_ = std::move(capture);
    isOpen_ = initializeDevice(createDeviceConfig(), device_);
    return isOpen_ ? std::optional<double>(device_.sampleRate) : std::nullopt;
  }

  bool start() override { return ma_device_start(&device_) == MA_SUCCESS; }

  void close() final {
    if (std::exchange(isOpen_, false)) {
      ma_device_uninit(&device_);
    }
  }

 private:
  ma_device_config createDeviceConfig() {
    ma_device_config config = ma_device_config_init(ma_device_type_capture);
    config.capture.format = ma_format_f32;
    config.capture.channels = 2;
    config.sampleRate = 0;  // The input's own rate, so that nothing resamples.
    // On iOS this sets the session's buffer, which the output shares.
    config.periodSizeInFrames = 256;
    config.noFixedSizedCallback = MA_TRUE;
    // The one source that every Android device must offer without automatic gain or noise
    // suppression. On iOS the session's mode turns them off.
    config.aaudio.inputPreset = ma_aaudio_input_preset_voice_recognition;
    config.opensl.recordingPreset = ma_opensl_recording_preset_voice_recognition;
    config.dataCallback = captureFrames;
    config.pUserData = this;
    return config;
  }

  static void captureFrames(ma_device* device, void* /*output*/, const void* input,
                            ma_uint32 frameCount) {
    static_cast<MiniaudioInput*>(device->pUserData)
        ->capture_({static_cast<const float*>(input), size_t{2} * frameCount});
  }

  ma_device device_{};
  bool isOpen_ = false;
  CaptureCallback capture_;
};

}  // namespace

std::unique_ptr<AudioInput> createMiniaudioInput() { return std::make_unique<MiniaudioInput>(); }

}  // namespace sirocco
