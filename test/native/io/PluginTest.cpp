#include "io/host/HostBlock.h"
#include "io/host/ParameterText.h"
#include "support/InstrumentFixture.h"

namespace sirocco {
namespace {

constexpr std::array<uint8_t, 3> kNoteOn = {0x90, 60, 100};

int findOnsetFrame(const std::vector<float>& samples) {
  const auto onset =
      std::find_if(samples.begin(), samples.end(), [](float sample) { return sample != 0; });
  return static_cast<int>(onset - samples.begin());
}

}  // namespace

TEST_CASE_FIXTURE(PluginFixture, "an instrument is found by its id for as long as it lives") {
  CHECK(Instrument::find("plugin") == plugin);
  CHECK(Instrument::find("unknown") == nullptr);

  plugin.reset();

  CHECK(Instrument::find("plugin") == nullptr);
}

TEST_CASE_FIXTURE(PluginFixture, "a loader task may hold the last reference to its instrument") {
  std::promise<void> isReleased;
  Instrument& instrument = *plugin;

  instrument.postTask(
      [owner = std::move(plugin), released = isReleased.get_future().share()] { released.wait(); });
  isReleased.set_value();

  CHECK(waitUntil([] { return Instrument::find("plugin") == nullptr; }));
}

TEST_CASE_FIXTURE(PluginFixture, "host and view each receive only the other's parameter changes") {
  EventLog log(*plugin);

  setViewParameter(*plugin, "grainRate", 50);
  plugin->getEngine().setHostParameter(param::kVolume, 0.25f);

  const auto hostChanges = log.waitForEvent<HostParametersEvent>().changes;
  const auto viewChanges = log.waitForEvent<ViewParametersEvent>().changes;
  CHECK(hostChanges == std::vector<ParameterChange>{{param::kVolume, 0.25f}});
  CHECK(viewChanges == std::vector<ParameterChange>{{param::kGrainRate, 50}});
}

TEST_CASE_FIXTURE(PluginFixture, "the host receives a touch and a release around a view's edit") {
  EventLog log(*plugin);
  const std::vector<ParameterChange> edit = {{param::kGrainRate, 50}};

  setViewParameter(*plugin, "grainRate", 50);

  REQUIRE(waitUntil([&] { return log.getEvents<ViewParametersEvent>().size() == 2; }));
  CHECK(log.getEvents<ViewParametersEvent>()[0].touches == edit);
  CHECK(log.getEvents<ViewParametersEvent>()[1].releases == edit);
}

TEST_CASE_FIXTURE(PluginFixture, "an MPE configuration message is announced") {
  EventLog log(*plugin);
  std::vector<float> output(64);
  HostBlock block(*plugin, output.data(), nullptr, 64, {});

  block.addMidi(0, std::array<uint8_t, 7>{0xB0, 101, 0, 100, 6, 6, 15});
  block.finish();

  CHECK(log.waitForEvent<MpeConfiguredEvent>().isEnabled);
}

TEST_CASE_FIXTURE(PluginFixture, "a host note is sample-accurate after any number of events") {
  const auto renderNoteAt = [&](int noteFrame, int precedingEventCount) {
    const auto instrument = createPlugin("host");
    std::vector<float> output(1024);
    HostBlock block(*instrument, output.data(), nullptr, 1024, {});
    for (int index = 0; index < precedingEventCount; ++index) {
      block.addParameter(index / 4, param::kNoiseColor, 0);
    }
    block.addMidi(noteFrame, kNoteOn);
    block.finish();
    return findOnsetFrame(output);
  };

  CHECK(renderNoteAt(333, 1000) == renderNoteAt(0, 0) + 333);
}

TEST_CASE_FIXTURE(PluginFixture, "host events outside the block are applied, not dropped") {
  std::vector<float> output(64);
  HostBlock block(*plugin, output.data(), nullptr, 64, {});

  block.addUniversalPackets(INT64_MIN, std::array<uint32_t, 1>{0x20904064});
  block.addMidi(INT64_MAX, kNoteOn);
  block.finish();
  plugin->render(output.data(), nullptr, 64);

  CHECK(getEngineStatus(*plugin).voiceCount == 2);
}

TEST_CASE("every parameter's text survives a round trip") {
  for (const ParameterInfo& parameter : kParameters) {
    for (const float value : {parameter.minValue, parameter.defaultValue, parameter.maxValue}) {
      CAPTURE(std::string(parameter.path));
      CHECK(parseParameterValue(parameter, formatParameterValue(parameter, value)) == value);
    }
  }
}

TEST_CASE("typed parameter text may have a unit or a decimal comma, but needs a number") {
  const ParameterInfo& grainRate = kParameters[param::kGrainRate];

  CHECK(parseParameterValue(grainRate, "12,5 Hz") == 12.5f);
  CHECK(parseParameterValue(grainRate, "9999") == grainRate.maxValue);
  CHECK_FALSE(parseParameterValue(grainRate, "fast").has_value());
}

TEST_CASE("typed parameter text with a comma that may group thousands is rejected") {
  const ParameterInfo& grainRate = kParameters[param::kGrainRate];

  CHECK_FALSE(parseParameterValue(grainRate, "1,000").has_value());
  CHECK(parseParameterValue(grainRate, "0,625") == 0.625f);
}

}  // namespace sirocco
