#pragma once

#include <optional>

#include "io/device/AudioOutput.h"
#include "io/miniaudio/MiniaudioApi.h"

// The platform's part in a miniaudio device.
namespace sirocco {

// Gives `device` a new context, because an iOS media-services reset invalidates the old one.
// Returns false on failure.
bool initializeDevice(const ma_device_config& config, ma_device& device);

// The rest are settings of an initialized playback device that miniaudio has no function for.

// Lets the system ask for its largest block. Call it before starting; returns false on failure.
bool allowLargestBlock(ma_device& device);

std::optional<OutputBuffer> getStreamBuffer(ma_device& device);

void resizeStreamBuffer(ma_device& device, int frameCount);

}  // namespace sirocco
