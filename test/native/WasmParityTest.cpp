#include <doctest/doctest.h>

#include <array>
#include <cstdlib>
#include <string>
#include <string_view>
#include <utility>
#include <vector>

#include "dsp/Limiter.h"
#include "support/InstrumentFixture.h"

namespace sirocco {
namespace {

constexpr const char* kRecordingPath = SIROCCO_PROJECT_DIRECTORY
    "/node_modules/supersonic-scsynth-samples/samples/guit_harmonics.flac";
constexpr int kFrameCount = 48000;

// Every stage of the signal path.
constexpr auto kAssignments = std::to_array<std::pair<const char*, double>>({
    {"position", 0.25},
    {"grainRate", 90},
    {"positionRandom", 0.25},
    {"pitchRandom", 0.5},
    {"panRandom", 1},
    {"oscShape", 0.75},
    {"oscToGrain", 0.25},
    {"oscLevel", 0.125},
    {"noiseLevel", 0.125},
    {"filters.0.cutoff", 3000},
    {"filters.0.resonance", 0.5},
    {"delayMix", 0.25},
    {"reverbMix", 0.25},
});

constexpr std::string_view kPresetXml = R"(<preset version="1"><params volume="0.8"/><modSlots>
    <modSlot source="lfo1" destination="grainPitch" amount="2"/></modSlots></preset>)";

// Also saves the state that it rendered to `statePath`.
std::vector<float> renderWithWasm(const TemporaryDirectory& directory,
                                  const std::string& statePath) {
  const std::string presetPath =
      directory.writeFile("preset.xml", {kPresetXml.begin(), kPresetXml.end()});
  const std::string outputPath = directory.getPath("wasm.wav");
  std::string command = "node '" SIROCCO_PROJECT_DIRECTORY "/scripts/render.js'";
  command += " --duration-seconds 1 --sample '" + std::string(kRecordingPath) + "'";
  command += " --preset '" + presetPath + "' --save-state '" + statePath + "'";
  for (const auto& [path, value] : kAssignments) {
    command += " --set " + std::string(path) + "=" + std::to_string(value);
  }
  command += " --output-file '" + outputPath + "' > /dev/null";
  REQUIRE(std::system(command.c_str()) == 0);
  return decodeFrames(readFileBytes(outputPath));
}

// The JavaScript tests measure the WebAssembly build; this carries their results over to the
// native builds, whose vector instructions and math library differ.
TEST_CASE_FIXTURE(PluginFixture, "the native engine renders what the WebAssembly build renders") {
  const std::string statePath = directory.getPath("state");
  const std::vector<float> wasmFrames = renderWithWasm(directory, statePath);
  REQUIRE(plugin->restoreState(readFileBytes(statePath)).isOk());
  // The render command removes the latency.
  const int latencyFrames = Limiter::getLatencyFrames(plugin->getEngine().getSampleRate());
  std::vector<float> left = renderHeldNote(*plugin, 60, latencyFrames + kFrameCount);
  left.erase(left.begin(), left.begin() + latencyFrames);
  const float peakLevel = getPeakLevel(left);

  REQUIRE(wasmFrames.size() == 2 * left.size());
  std::vector<float> difference(left.size());
  for (size_t frame = 0; frame < left.size(); ++frame) {
    difference[frame] = left[frame] - wasmFrames[2 * frame];
  }
  CHECK(peakLevel > 0.05);
  CHECK(getPeakLevel(difference) < peakLevel / 1000);
}

}  // namespace
}  // namespace sirocco
