// The implementations of miniaudio and stb_vorbis. iOS compiles this file as Objective-C++.

// Their assertions fire on malformed files, which must be rejected in debug builds too.
#undef NDEBUG
#define NDEBUG

#define MINIAUDIO_IMPLEMENTATION
#include "io/miniaudio/MiniaudioApi.h"
