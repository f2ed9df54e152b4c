#pragma once

#include <chrono>
#include <functional>
#include <memory>
#include <thread>

namespace sirocco {

// Runs tasks one at a time, in the order posted. Any thread but the audio thread.
class WorkerThread {
 public:
  using Task = std::function<void()>;

  // `periodicTask`, if given, runs between the posted tasks, every `period`.
  explicit WorkerThread(Task periodicTask = {}, std::chrono::milliseconds period = {});
  ~WorkerThread() { stop(); }
  WorkerThread(const WorkerThread&) = delete;
  WorkerThread& operator=(const WorkerThread&) = delete;

  void post(Task task);

  // Waits for the running task and discards the others. A task may stop its own thread.
  void stop();

 private:
  struct Queue;

  // Shared with the thread, which outlives this object when a task destroys it.
  std::shared_ptr<Queue> queue_;
  std::thread thread_;
};

}  // namespace sirocco
