#include <doctest/doctest.h>

#include <array>
#include <cstdlib>
#include <string>
#include <string_view>
#include <utility>
#include <vector>

#include "support/InstrumentFixture.h"

namespace sirocco {
namespace {

constexpr const char* kRecordingPath = SIROCCO_PROJECT_DIRECTORY
    "/node_modules/supersonic-scsynth-samples/samples/guit_harmonics.flac";
constexpr int kFrameCount = 48000;

// Every stage of the signal path, and the parameters that loading a sample sets.
constexpr auto kAssignments = std::to_array<std::pair<const char*, double>>({
    {"rootNote", 71},
    {"rootCents", 0},
    {"position", 0.25},
    {"regionStart", 0},
    {"regionEnd", 1},
    {"sampleGainDb", 0},
    {"retune", 0},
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

// The same matrix, for each build.
constexpr std::array kModSlots = {ModSlot{source::kLfo1, param::kGrainPitch, 2}};
constexpr std::string_view kPresetXml = R"(<preset version="1"><params volume="0.8"/><modSlots>
    <modSlot source="lfo1" destination="grainPitch" amount="2"/></modSlots></preset>)";

std::vector<float> renderWithWasm(const TemporaryDirectory& directory) {
  const std::string presetPath =
      directory.writeFile("preset.xml", {kPresetXml.begin(), kPresetXml.end()});
  const std::string outputPath = directory.getPath("wasm.wav");
  std::string command = "node '" SIROCCO_PROJECT_DIRECTORY "/scripts/render.js'";
  command += " --duration-seconds 1 --sample '" + std::string(kRecordingPath) + "'";
  command += " --preset '" + presetPath + "'";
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
  auto sample = loadSampleFile(kRecordingPath);
  REQUIRE(sample.isOk());
  plugin->setSample(sample.getValue());
  for (const auto& [path, value] : kAssignments) {
    setViewParameter(*plugin, path, value);
  }
  REQUIRE(
      plugin->withEngine([](AudioEngine& engine) { return engine.setModSlots(kModSlots); }).isOk());
  const std::vector<float> left = renderHeldNote(*plugin, 60, kFrameCount);
  const float peakLevel = getPeakLevel(left);

  const std::vector<float> wasmFrames = renderWithWasm(directory);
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
