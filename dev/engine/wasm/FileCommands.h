#pragma once

#include <string_view>

#include "binding/Message.h"
#include "io/bytes/FileResult.h"

namespace sirocco::wasm {

// Runs a codec function over the call's input bytes. The preview runs these in a Worker.
FileResult<Message> runFileCommand(std::string_view name, const Message& arguments);

}  // namespace sirocco::wasm
