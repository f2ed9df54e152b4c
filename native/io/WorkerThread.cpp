#include "io/WorkerThread.h"

#include <condition_variable>
#include <deque>
#include <mutex>

namespace sirocco {

struct WorkerThread::Queue {
  using Clock = std::chrono::steady_clock;

  // Returns an empty task once stopped.
  Task waitForTask() {
    std::unique_lock lock(mutex);
    const auto hasWork = [this] { return isStopped || !tasks.empty(); };
    if (periodicTask) {
      condition.wait_until(lock, nextPeriodicTime, hasWork);
    } else {
      condition.wait(lock, hasWork);
    }
    if (isStopped) {
      return {};
    }
    if (tasks.empty() || (periodicTask && Clock::now() >= nextPeriodicTime)) {
      nextPeriodicTime = Clock::now() + period;
      return periodicTask;
    }
    Task task = std::move(tasks.front());
    tasks.pop_front();
    return task;
  }

  std::mutex mutex;
  std::condition_variable condition;
  std::deque<Task> tasks;
  bool isStopped = false;
  Task periodicTask;
  std::chrono::milliseconds period{};
  Clock::time_point nextPeriodicTime;
};

WorkerThread::WorkerThread(Task periodicTask, std::chrono::milliseconds period)
    : queue_(std::make_shared<Queue>()) {
  queue_->periodicTask = std::move(periodicTask);
  queue_->period = period;
  queue_->nextPeriodicTime = Queue::Clock::now() + period;
  thread_ = std::thread([queue = queue_] {
    while (const Task task = queue->waitForTask()) {
      task();
    }
  });
}

void WorkerThread::post(Task task) {
  const std::lock_guard lock(queue_->mutex);
  queue_->tasks.push_back(std::move(task));
  queue_->condition.notify_one();
}

void WorkerThread::stop() {
  {
    const std::lock_guard lock(queue_->mutex);
    queue_->isStopped = true;
    queue_->condition.notify_one();
  }
  if (thread_.get_id() == std::this_thread::get_id()) {
    thread_.detach();
  } else if (thread_.joinable()) {
    thread_.join();
  }
}

}  // namespace sirocco
