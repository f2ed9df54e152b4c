#include "dsp/analysis/NoteFinder.h"

#include <algorithm>
#include <array>
#include <cmath>

namespace sirocco {
namespace {

// Powers relative to the strongest partial. A weaker fundamental needs its harmonics as support.
constexpr double kStrongFundamentalPower = 0.06;
constexpr double kMinHarmonicPower = 0.001;
constexpr int kLastSupportingHarmonic = 5;
constexpr int kMinSupportingCount = 3;
constexpr double kHarmonicToleranceSemitones = 0.35;
// A bell's partials are further from the series.
constexpr double kBellToleranceSemitones = 0.7;
// The notes' first harmonics hold at least this share of the partials' power.
constexpr int kLastExplainedHarmonic = 8;
constexpr double kMinExplainedShare = 0.6;
// A chord's notes are whole semitones apart, unlike the modes of a bar or a bell.
constexpr double kIntervalToleranceSemitones = 0.3;
constexpr double kMaxChordSpanSemitones = 36;

double getSemitonesBetween(double fromHz, double toHz) { return 12 * std::log2(toHz / fromHz); }

bool isHarmonicOf(double frequencyHz, double fundamentalHz) {
  const double harmonicHz = fundamentalHz * std::max(1.0, std::round(frequencyHz / fundamentalHz));
  return std::abs(getSemitonesBetween(harmonicHz, frequencyHz)) <= kHarmonicToleranceSemitones;
}

// Returns 0 for a partial that is absent or negligible.
double getPowerAt(const std::vector<Partial>& partials, double frequencyHz,
                  double toleranceSemitones = kHarmonicToleranceSemitones) {
  const auto partial = std::ranges::find_if(partials, [&](const Partial& candidate) {
    return candidate.power >= kMinHarmonicPower &&
           std::abs(getSemitonesBetween(frequencyHz, candidate.frequencyHz)) <= toleranceSemitones;
  });
  return partial == partials.end() ? 0 : partial->power;
}

bool isFundamental(const std::vector<Partial>& partials, const Partial& partial) {
  int supportingCount = 0;
  double notePower = partial.power;
  for (int harmonic = 2; harmonic <= kLastSupportingHarmonic; ++harmonic) {
    const double power = getPowerAt(partials, harmonic * partial.frequencyHz);
    supportingCount += power > 0 ? 1 : 0;
    notePower += power;
  }
  const bool isSupported =
      supportingCount >= kMinSupportingCount && partial.power >= 2 * kMinHarmonicPower;
  return (isSupported ? notePower : partial.power) >= kStrongFundamentalPower;
}

bool fitsChord(const std::vector<double>& notesHz, double frequencyHz) {
  if (notesHz.empty()) {
    return true;
  }
  const double semitones = getSemitonesBetween(notesHz.front(), frequencyHz);
  return semitones <= kMaxChordSpanSemitones &&
         std::abs(semitones - std::round(semitones)) <= kIntervalToleranceSemitones &&
         std::ranges::none_of(notesHz,
                              [&](double noteHz) { return isHarmonicOf(frequencyHz, noteHz); });
}

// A chord's partials are harmonics of its common subharmonic too, but with gaps: it has no 7th,
// and a fifth, whose notes are the 2nd and the 3rd, has a 6th.
bool isMissingFundamental(const std::vector<Partial>& partials, const std::vector<double>& notesHz,
                          double fundamentalHz) {
  const auto hasHarmonic = [&](int harmonic) {
    return getPowerAt(partials, harmonic * fundamentalHz) > 0;
  };
  const auto isHarmonic = [&](double noteHz) { return isHarmonicOf(noteHz, fundamentalHz); };
  const bool isBell = hasHarmonic(2) && hasHarmonic(3) && !hasHarmonic(6) &&
                      getPowerAt(partials, 4 * fundamentalHz, kBellToleranceSemitones) > 0;
  const bool isSeriesComplete = std::ranges::all_of(std::array{3, 4, 5, 6, 7}, hasHarmonic);
  return isBell || (isSeriesComplete && std::ranges::all_of(notesHz, isHarmonic));
}

bool arePartialsExplained(const std::vector<Partial>& partials,
                          const std::vector<double>& notesHz) {
  double totalPower = 0;
  double explainedPower = 0;
  for (const Partial& partial : partials) {
    const auto isItsNote = [&](double noteHz) {
      return partial.frequencyHz < (kLastExplainedHarmonic + 0.5) * noteHz &&
             isHarmonicOf(partial.frequencyHz, noteHz);
    };
    totalPower += partial.power;
    explainedPower += std::ranges::any_of(notesHz, isItsNote) ? partial.power : 0;
  }
  return explainedPower >= kMinExplainedShare * totalPower;
}

}  // namespace

std::vector<double> findNotes(const std::vector<Partial>& partials,
                              std::optional<double> periodHz) {
  std::vector<double> notesHz;
  for (const Partial& partial : partials) {
    if (fitsChord(notesHz, partial.frequencyHz) && isFundamental(partials, partial)) {
      notesHz.push_back(partial.frequencyHz);
    }
  }
  if (periodHz && isMissingFundamental(partials, notesHz, *periodHz)) {
    return {*periodHz};
  }
  return arePartialsExplained(partials, notesHz) ? notesHz : std::vector<double>();
}

}  // namespace sirocco
