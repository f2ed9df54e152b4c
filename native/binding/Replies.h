#pragma once

#include "binding/Dynamic.h"
#include "io/InstrumentCore.h"

// What JavaScript reads; docs/audio-engine-api.md lists the fields. Not on the audio thread.
namespace sirocco {

Dynamic encodeStatus(const InstrumentStatus& status);
Dynamic encodeGrains(const GrainSnapshot& grains);
Dynamic encodeInstanceState(const InstanceState& state);
Dynamic encodeMidiInputs(const MidiInputList& list);
Dynamic encodeEvent(const InstrumentEvent& event);

}  // namespace sirocco
