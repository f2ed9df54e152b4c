#pragma once

#include <string_view>

#include "binding/Message.h"
#include "engine/AudioEngine.h"

namespace sirocco {

// Runs the AudioEngine call that JavaScript names, and stores what it returns in `reply`.
// An unknown name or malformed arguments fail and change nothing. Control thread.
Result runEngineCommand(AudioEngine& engine, std::string_view name, const Message& arguments,
                        Message& reply);

}  // namespace sirocco
