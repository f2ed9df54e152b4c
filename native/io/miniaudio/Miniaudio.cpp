// The implementations of miniaudio and stb_vorbis. iOS compiles this file as Objective-C++.
#define MINIAUDIO_IMPLEMENTATION
#include "io/miniaudio/MiniaudioApi.h"
