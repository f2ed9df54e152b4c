#include <atomic>
#include <utility>

#include "io/device/AudioOutput.h"
#include "io/device/PlatformStream.h"
#include "io/miniaudio/MiniaudioApi.h"

namespace sirocco {
namespace {

class MiniaudioOutput final : public AudioOutput {
 public:
  ~MiniaudioOutput() override { close(); }

  std::optional<double> open(RenderCallback render) override {
    render_ = std::move(render);
    isRerouted_ = false;
    isOpen_ = initializeDevice(createDeviceConfig(), device_);
    if (!isOpen_ || !allowLargestBlock(device_)) {
      return std::nullopt;
    }
    return device_.sampleRate;
  }

  bool start() override { return ma_device_start(&device_) == MA_SUCCESS; }

  void close() final {
    if (std::exchange(isOpen_, false)) {
      ma_device_uninit(&device_);
    }
  }

  bool takeRouteChange() override { return isRerouted_.exchange(false); }

  std::optional<OutputBuffer> getBuffer() override { return getStreamBuffer(device_); }

  void resizeBuffer(int frameCount) override { resizeStreamBuffer(device_, frameCount); }

 private:
  ma_device_config createDeviceConfig() {
    ma_device_config config = ma_device_config_init(ma_device_type_playback);
    config.playback.format = ma_format_f32;
    config.playback.channels = 2;
    config.sampleRate = 0;            // The route's own rate, so that nothing resamples.
    config.periodSizeInFrames = 256;  // AAudio ignores this; see BufferTuner.
    config.performanceProfile = ma_performance_profile_low_latency;
    config.noFixedSizedCallback = MA_TRUE;
    config.noPreSilencedOutputBuffer = MA_TRUE;
    config.aaudio.usage = ma_aaudio_usage_media;
    config.aaudio.contentType = ma_aaudio_content_type_music;
    config.aaudio.allowedCapturePolicy = ma_aaudio_allow_capture_by_all;
    config.dataCallback = renderFrames;
    config.notificationCallback = handleNotification;
    config.pUserData = this;
    return config;
  }

  static void renderFrames(ma_device* device, void* output, const void* /*input*/,
                           ma_uint32 frameCount) {
    static_cast<MiniaudioOutput*>(device->pUserData)
        ->render_(static_cast<float*>(output), static_cast<int>(frameCount));
  }

  static void handleNotification(const ma_device_notification* notification) {
    if (notification->type == ma_device_notification_type_rerouted) {
      static_cast<MiniaudioOutput*>(notification->pDevice->pUserData)->isRerouted_ = true;
    }
  }

  ma_device device_{};
  bool isOpen_ = false;
  std::atomic<bool> isRerouted_ = false;
  RenderCallback render_;
};

}  // namespace

std::unique_ptr<AudioOutput> createMiniaudioOutput() { return std::make_unique<MiniaudioOutput>(); }

}  // namespace sirocco
