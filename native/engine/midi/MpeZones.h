#pragma once

#include <algorithm>

namespace sirocco {

inline constexpr int kMidiChannelCount = 16;

// Which channels belong to the lower and the upper MPE zone. Channels are 0 to 15. Any thread.
class MpeZones {
 public:
  static constexpr int kLowerManager = 0;
  static constexpr int kUpperManager = 15;
  static constexpr int kNoZone = -1;
  static constexpr int kMaxMemberCount = 15;

  // The layout for a sender that has not configured one: every member in the lower zone.
  static MpeZones createDefault() {
    MpeZones zones;
    zones.configure(kLowerManager, kMaxMemberCount);
    return zones;
  }

  // Applies a configuration message. The other zone gives up the channels that overlap.
  void configure(int manager, int memberCount) {
    int& configuredCount = manager == kLowerManager ? lowerMemberCount_ : upperMemberCount_;
    int& otherCount = manager == kLowerManager ? upperMemberCount_ : lowerMemberCount_;
    configuredCount = std::min(memberCount, kMaxMemberCount);
    if (configuredCount > 0) {
      otherCount = std::min(otherCount, std::max(0, kMaxMemberCount - 1 - configuredCount));
    }
  }

  // Returns the manager of the zone that holds `channel`, which may be that manager, or kNoZone.
  int findManager(int channel) const {
    if (lowerMemberCount_ > 0 && channel <= lowerMemberCount_) {
      return kLowerManager;
    }
    if (upperMemberCount_ > 0 && channel >= kUpperManager - upperMemberCount_) {
      return kUpperManager;
    }
    return kNoZone;
  }

  // Channel 1 when there is no zone.
  int getFirstManager() const {
    return lowerMemberCount_ == 0 && upperMemberCount_ > 0 ? kUpperManager : kLowerManager;
  }

  int getMemberCount(int manager) const {
    return manager == kLowerManager ? lowerMemberCount_ : upperMemberCount_;
  }

  bool operator==(const MpeZones&) const = default;

  bool isEnabled() const { return lowerMemberCount_ > 0 || upperMemberCount_ > 0; }
  bool isManager(int channel) const { return findManager(channel) == channel; }
  bool isMember(int channel) const {
    return findManager(channel) != kNoZone && !isManager(channel);
  }

 private:
  int lowerMemberCount_ = 0;
  int upperMemberCount_ = 0;
};

}  // namespace sirocco
