#pragma once

#include <optional>

#include "io/device/AudioOutput.h"
#include "io/miniaudio/MiniaudioApi.h"

// The settings of an initialized playback device that miniaudio has no function for.
namespace sirocco {

// Lets the system ask for its largest block. Call it before starting; returns false on failure.
bool allowLargestBlock(ma_device& device);

std::optional<OutputBuffer> getStreamBuffer(ma_device& device);

void resizeStreamBuffer(ma_device& device, int frameCount);

}  // namespace sirocco
