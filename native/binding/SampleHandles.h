#pragma once

#include <map>
#include <mutex>
#include <utility>

#include "io/SampleCache.h"

namespace sirocco {

// The `pcm` numbers of one view. A view that closes frees the samples that it has not released.
// Any thread but the audio thread.
class SampleHandles {
 public:
  int add(SamplePointer sample) {
    const std::lock_guard lock(mutex_);
    samplesByHandle_[nextHandle_] = std::move(sample);
    return nextHandle_++;
  }

  // Returns null for an unknown or released handle.
  SamplePointer find(int handle) const {
    const std::lock_guard lock(mutex_);
    const auto entry = samplesByHandle_.find(handle);
    return entry == samplesByHandle_.end() ? nullptr : entry->second;
  }

  void release(int handle) {
    const std::lock_guard lock(mutex_);
    samplesByHandle_.erase(handle);
  }

 private:
  mutable std::mutex mutex_;
  std::map<int, SamplePointer> samplesByHandle_;
  int nextHandle_ = 1;
};

}  // namespace sirocco
