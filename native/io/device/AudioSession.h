#pragma once

#include <optional>

namespace sirocco {

struct RouteFormat {
  double sampleRate = 0;
  int channelCount = 0;

  bool operator==(const RouteFormat&) const = default;
};

// The platform's claim on audio output: AVAudioSession on iOS, audio focus and the foreground
// service on Android. The standalone shell implements it. Calls come one at a time, from threads
// of the Instrument, never from the main or audio thread.
class AudioSession {
 public:
  virtual ~AudioSession() = default;

  // Precedes every opening of the stream, so it must be idempotent and apply the whole
  // configuration: a media-services reset discards it. Returns false when the platform refuses.
  virtual bool activate() = 0;

  // Follows the closing of a stream that will not reopen at once.
  virtual void deactivate() = 0;

  // Allows an input stream beside the output, or returns to playback alone. It applies at
  // once and to every later activation. Only iOS needs it.
  virtual void setInputEnabled(bool /*isEnabled*/) {}

  // The current output route's format, where the platform can report it without opening a stream.
  virtual std::optional<RouteFormat> getRouteFormat() const { return std::nullopt; }
};

// The values are part of the JNI interface.
enum class AudioSessionEvent {
  kInterruptionBegan = 0,
  kInterruptionEnded = 1,
  kRouteChanged = 2,
  kMediaServicesReset = 3,
  kEnteredBackground = 4,
  kEnteredForeground = 5,
};

}  // namespace sirocco
