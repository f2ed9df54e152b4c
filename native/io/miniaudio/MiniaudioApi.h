#pragma once

// The only includer of miniaudio.h and stb_vorbis.c. These options change the layout of their
// structures, so every translation unit must see the same ones.

#define MA_NO_ENCODING
#define MA_NO_ENGINE
#define MA_NO_GENERATION
#define MA_NO_NODE_GRAPH
#define MA_NO_RESOURCE_MANAGER
#define MA_NO_WAV

// The null back end always opens, so on a phone it would hide a device that failed to start.
#define MA_ENABLE_ONLY_SPECIFIC_BACKENDS
#if defined(__wasm__)
#define MA_NO_DEVICE_IO
#define MA_NO_THREADING
#define MA_NO_RUNTIME_LINKING
#elif defined(__APPLE__)
#define MA_ENABLE_COREAUDIO
#define MA_NO_RUNTIME_LINKING
#elif defined(__ANDROID__)
#define MA_ENABLE_AAUDIO
#define MA_ENABLE_OPENSL
#else
#define MA_ENABLE_NULL
#define MA_NO_RUNTIME_LINKING
#endif

#include <miniaudio.h>

#define STB_VORBIS_NO_STDIO
#define STB_VORBIS_NO_INTEGER_CONVERSION
#define STB_VORBIS_MAX_CHANNELS 64
#if !defined(MINIAUDIO_IMPLEMENTATION)
#define STB_VORBIS_HEADER_ONLY
#endif
#include <stb_vorbis.c>
