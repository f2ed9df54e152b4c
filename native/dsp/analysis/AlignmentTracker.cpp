#include "dsp/analysis/AlignmentTracker.h"

#include <algorithm>
#include <cmath>
#include <complex>
#include <numbers>
#include <vector>

#include "dsp/Fft.h"
#include "dsp/analysis/Signal.h"

// The period search is YIN (de Cheveigné and Kawahara, 2002). Its aperiodicity is 0 at a lag where
// the signal repeats exactly, and about 1 for noise.
namespace sirocco {
namespace {

// 24 kHz, with content up to 5 kHz.
constexpr int kAlignmentLevelIndex = 4;
constexpr int kMinPeriodFrames = 4;
constexpr int kMaxPeriodFrames = 896;
// The comparison window, plus lags up to one analysis interval and a half period.
constexpr int kExcerptFrames = 3 * kMaxPeriodFrames;
constexpr double kMaxAperiodicity = 0.3;
// The period is the shortest lag whose aperiodicity is within this margin of the lowest, so a
// subharmonic 12 dB down does not halve the pitch.
constexpr double kAperiodicityMargin = 0.13;
// The search ends at a lag this periodic, since no longer one would be chosen.
constexpr double kExactAperiodicity = 0.02;
// A point is not pitched if the level holds less than this share of its amplitude.
constexpr float kMinBandShare = 0.05f;
constexpr float kMinPitchedAmplitude = 3e-4f;

// Measures a window's difference at every lag at once, through its correlation.
class DifferenceMeter {
 public:
  // Returns the summed squared difference of the first `windowFrames` values and those at each lag
  // from 0 to `windowFrames`.
  std::vector<double> measureDifferences(std::span<const float> values, int windowFrames) {
    // The first lane holds the window, and the second all that it is compared with.
    std::ranges::fill(bins_, Complex4{});
    for (int index = 0; index < 2 * windowFrames; ++index) {
      bins_[index].real = Float4{index < windowFrames ? values[index] : 0, values[index]};
    }
    fft_.transform(bins_);
    // The conjugate of the correlation's spectrum, whose forward transform is the correlation.
    for (auto& [real, imaginary] : bins_) {
      const float productReal = real[0] * real[1] + imaginary[0] * imaginary[1];
      const float productImaginary = imaginary[0] * real[1] - real[0] * imaginary[1];
      real = Float4{productReal};
      imaginary = Float4{productImaginary};
    }
    fft_.transform(bins_);

    std::vector<double> energiesBefore(2 * windowFrames + 1);
    for (int index = 0; index < 2 * windowFrames; ++index) {
      energiesBefore[index + 1] = energiesBefore[index] + double{values[index]} * values[index];
    }
    // Rounding errors would make dips in silence.
    const double minDifference = 1e-6 * energiesBefore.back();
    std::vector<double> differences(windowFrames + 1);
    for (int lag = 1; lag <= windowFrames; ++lag) {
      const double difference = energiesBefore[windowFrames] + energiesBefore[lag + windowFrames] -
                                energiesBefore[lag] - 2.0 * bins_[lag].real[0] / kSize;
      differences[lag] = difference > minDifference ? difference : 0;
    }
    return differences;
  }

 private:
  static constexpr int kSize = 2048;
  static_assert(kSize >= 2 * kMaxPeriodFrames);

  Fft fft_{kSize};
  std::vector<Complex4> bins_ = std::vector<Complex4>(kSize);
};

// One channel of a level around an analysis point. Its first third is the comparison window.
class Excerpt {
 public:
  Excerpt(const MipLevel& level, int channel, int centerFrame)
      : values_(std::min(kExcerptFrames, level.frameCount)),
        windowFrames_(getFrameCount() / 24 * 8) {
    const int first =
        std::clamp(centerFrame - windowFrames_ / 2, 0, level.frameCount - getFrameCount());
    centerIndex_ = centerFrame - first;
    for (int index = 0; index < getFrameCount(); ++index) {
      values_[index] = static_cast<float>(level.frames[2 * (first + index) + channel]);
    }
  }

  explicit Excerpt(std::span<const float> values)
      : values_(values.begin(), values.end()), windowFrames_(getFrameCount() / 24 * 8) {}

  // Returns the RMS without DC, relative to the sample's peak.
  double measureAmplitude() const {
    double sum = 0;
    double energy = 0;
    for (const double value : values_) {
      sum += value;
      energy += value * value;
    }
    const double mean = sum / getFrameCount();
    return std::sqrt(std::max(0.0, energy / getFrameCount() - mean * mean)) / kMipFullScale;
  }

  // Returns the period in frames, or 0 if the excerpt is not periodic.
  double findPeriod(DifferenceMeter& meter) const {
    const std::vector<Dip> dips = findDips(meter.measureDifferences(values_, windowFrames_));
    if (dips.empty()) {
      return 0;
    }
    const double lowest = std::ranges::min(dips, {}, &Dip::depth).depth;
    const auto isPeriod = [&](const Dip& dip) { return dip.depth <= lowest + kAperiodicityMargin; };
    return lowest > kMaxAperiodicity ? 0 : std::ranges::find_if(dips, isPeriod)->lag;
  }

  // Lowpasses at the fundamental. Otherwise a weak, inharmonic high partial decides where the
  // difference has its minimum.
  void attenuateOvertones(double period) {
    const auto coefficient = static_cast<float>(1 - std::exp(-2 * std::numbers::pi / period));
    float state = 0;
    // One period settles the filter at the state that precedes the first value.
    for (int index = 0; index < std::lround(period); ++index) {
      state += coefficient * (values_[index] - state);
    }
    for (float& value : values_) {
      state += coefficient * (value - state);
      value = state;
    }
  }

  // Measures `period` again over more and more periods, up to `spanFrames`. The result is the
  // mean period over that span, which is what the phase has to advance by.
  double refinePeriod(double period, int spanFrames) const {
    const int maxLag = getFrameCount() - windowFrames_ - 1;
    const double maxCount =
        std::min(std::round(spanFrames / period), std::floor(maxLag / period - 0.25));
    const auto measure = [&](int lag) { return measureDifference(lag); };
    period = descendToDip(period, period / 4 + 1, maxLag, measure);
    for (int count = 1; count < maxCount;) {
      count = std::min(2 * count, static_cast<int>(maxCount));
      period = descendToDip(count * period, period / 4 + 1, maxLag, measure) / count;
    }
    return period;
  }

  // Returns the phase, in cycles, of the cosine with `period` at the analysis point.
  double measurePhase(double period) const {
    std::complex<double> sum;
    const auto frameCount = static_cast<int>(std::ceil(windowFrames_ / period) * period);
    for (int index = 0; index < frameCount; ++index) {
      const double angle = 2 * std::numbers::pi * (centerIndex_ - index) / period;
      sum += static_cast<double>(values_[index]) * std::polar(1.0, angle);
    }
    return std::arg(sum) / (2 * std::numbers::pi);
  }

 private:
  int getFrameCount() const { return static_cast<int>(values_.size()); }

  double measureDifference(int lag) const {
    return sumSquaredDifferences(values_.data(), values_.data() + lag, windowFrames_);
  }

  // Returns the local minima of the aperiodicity in ascending lag.
  std::vector<Dip> findDips(const std::vector<double>& differences) const {
    std::vector<Dip> dips;
    double before = 0;
    double center = 0;
    double sum = 0;
    for (int lag = 0; lag < windowFrames_; ++lag) {
      const double after = differences[lag + 1];
      sum += center;
      if (lag >= kMinPeriodFrames && center < before && center <= after) {
        const Dip dip = interpolateDip(lag, before, center, after);
        dips.push_back({dip.lag, dip.depth * lag / sum});
        if (dips.back().depth < kExactAperiodicity) {
          break;
        }
      }
      before = center;
      center = after;
    }
    return dips;
  }

  std::vector<float> values_;
  int windowFrames_;
  int centerIndex_ = 0;
};

}  // namespace

double findPeriodFrames(std::span<const float> signal) {
  DifferenceMeter meter;
  return Excerpt(signal.first(std::min<size_t>(signal.size(), kExcerptFrames))).findPeriod(meter);
}

void trackAlignment(const Sample& sample, std::span<AnalysisPoint> points) {
  const MipLevel& level = sample.getLevel(kAlignmentLevelIndex);
  const int channel = findLouderChannel(level);
  const int intervalFrames = static_cast<int>(level.rate) / kAnalysisRate;
  DifferenceMeter meter;
  AnalysisPoint previous;
  int centerFrame = 0;
  for (AnalysisPoint& point : points) {
    Excerpt excerpt(level, channel, centerFrame);
    const float minAmplitude = std::max(kMinPitchedAmplitude, kMinBandShare * point.amplitude);
    const double roughPeriod =
        excerpt.measureAmplitude() > minAmplitude ? excerpt.findPeriod(meter) : 0;
    if (roughPeriod > 0) {
      // Within a pitched stretch the phase accumulates, since the fundamental itself may be too
      // weak to measure.
      const double phase = previous.frequencyHz > 0
                               ? previous.phase + previous.frequencyHz / kAnalysisRate
                               : excerpt.measurePhase(roughPeriod);
      excerpt.attenuateOvertones(roughPeriod);
      point.frequencyHz = level.rate / excerpt.refinePeriod(roughPeriod, intervalFrames);
      point.phase = static_cast<float>(phase - std::floor(phase));
    }
    previous = point;
    centerFrame += intervalFrames;
  }
}

}  // namespace sirocco
