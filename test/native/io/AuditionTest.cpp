#include <thread>

#include "io/audition/AuditionPlayer.h"
#include "support/InstrumentFixture.h"
#include "support/TestSignals.h"

namespace sirocco {
namespace {

struct AuditionFixture {
  AuditionFixture() { player.selectPlayback(1); }

  // A constant level shows the fades.
  void queueLevel(double startSeconds, size_t frameCount, int playbackId = 1) {
    player.queueSegment(playbackId, {startSeconds, 48000, std::vector(2 * frameCount, 0.5f)});
  }

  // Returns the left channel.
  std::vector<float> render(int frameCount, double sampleRate = 48000) {
    std::vector<float> left(frameCount);
    std::vector<float> right(frameCount);
    player.addToOutput(left.data(), right.data(), frameCount, sampleRate);
    return left;
  }

  AuditionPlayer player;
};

// Includes the steps from and to the silence around `samples`.
float findLargestStep(std::vector<float> samples, float previous = 0) {
  samples.push_back(0);
  float largestStep = 0;
  for (const float sample : samples) {
    largestStep = std::max(largestStep, std::abs(sample - std::exchange(previous, sample)));
  }
  return largestStep;
}

}  // namespace

TEST_CASE_FIXTURE(AuditionFixture, "an audition fades in and out, and joins its segments") {
  queueLevel(0, 1000);
  queueLevel(1, 1000);

  const std::vector<float> output = render(2100);

  CHECK(findLargestStep(output) < 0.004f);
  CHECK(std::all_of(&output[150], &output[1850], [](float sample) { return sample == 0.5f; }));
}

TEST_CASE_FIXTURE(AuditionFixture, "a stopped audition fades out at once") {
  queueLevel(0, 48000);
  queueLevel(1, 48000);
  render(1000);

  player.selectPlayback(2);

  CHECK(findLargestStep(render(150), 0.5f) < 0.004f);
  CHECK(getPeakLevel(render(1000)) == 0);
}

TEST_CASE_FIXTURE(AuditionFixture, "a segment that arrives after its audition stopped is ignored") {
  player.selectPlayback(2);
  queueLevel(0, 1000);

  CHECK(getPeakLevel(render(1000)) == 0);
}

TEST_CASE_FIXTURE(AuditionFixture, "an audition's position is the time in its file") {
  CHECK(player.getStatus().seconds == -1);
  queueLevel(10, 48000);
  render(24000);
  CHECK(player.getStatus().seconds == 10.5);

  render(48000);
  player.releasePlayedSegments();
  CHECK(player.getStatus().seconds == 11);
}

TEST_CASE_FIXTURE(AuditionFixture, "an audition skips what was decoded for another rate") {
  queueLevel(0, 48000);

  CHECK(getPeakLevel(render(100, 44100)) == 0);
  CHECK(player.getStatus().seconds == 1);
}

TEST_CASE_FIXTURE(AuditionFixture, "auditions start and stop while another thread renders") {
  std::atomic<bool> isDone = false;
  std::thread audioThread([&] {
    while (!isDone) {
      render(64);
    }
  });
  for (int playbackId = 2; playbackId < 500; ++playbackId) {
    player.selectPlayback(playbackId);
    queueLevel(0, 480, playbackId);
    player.releasePlayedSegments();
  }

  CHECK(waitUntil([this] { return player.getStatus().seconds == 0.01; }));
  isDone = true;
  audioThread.join();
}

TEST_CASE("consecutive audition segments of a resampled file equal one long segment") {
  const MemorySource file(encodeWav(createStereoTone(3.5, 0.5f, 440, 11025), {11025}));
  const auto decodeSamples = [&](double startSeconds, double durationSeconds) {
    auto segment = decodeAuditionSegment(file, {startSeconds, durationSeconds}, 12000);
    REQUIRE(segment.isOk());
    return segment.getValue().samples;
  };

  std::vector<float> joined = decodeSamples(0, 2);
  const std::vector<float> last = decodeSamples(2, 2);
  joined.insert(joined.end(), last.begin(), last.end());

  CHECK(joined.size() / 2 == 42001);
  CHECK(joined == decodeSamples(0, 4));
}

}  // namespace sirocco
