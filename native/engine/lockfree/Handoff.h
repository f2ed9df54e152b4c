#pragma once

#include <atomic>
#include <utility>

namespace sirocco {

// Passes immutable values to the audio thread by pointer, and back for the control thread to
// free. A value moves through: pending, incoming, current, previous, retired.
template <typename Value>
class Handoff {
 public:
  explicit Handoff(Value initial) : current_(new Node{std::move(initial)}) {}
  Handoff(const Handoff&) = delete;
  Handoff& operator=(const Handoff&) = delete;

  ~Handoff() {
    releaseRetired();
    delete pending_.load();
    delete incoming_;
    delete current_;
    delete previous_;
  }

  // Control thread. Replaces a value that the audio thread has not seen yet.
  void publish(Value value) { delete pending_.exchange(new Node{std::move(value)}); }

  // Control thread.
  void releaseRetired() {
    Node* node = retired_.exchange(nullptr);
    while (node != nullptr) {
      delete std::exchange(node, node->next);
    }
  }

  // Audio thread. Returns the newest value that is not current yet, or null.
  const Value* pollIncoming() {
    if (pending_.load() != nullptr) {
      retire(std::exchange(incoming_, pending_.exchange(nullptr)));
    }
    return incoming_ != nullptr ? &incoming_->value : nullptr;
  }

  // Audio thread, after pollIncoming has returned a value. The value that it replaces stays
  // valid until retirePrevious or the next adoptIncoming.
  void adoptIncoming() {
    retirePrevious();
    previous_ = std::exchange(current_, std::exchange(incoming_, nullptr));
  }

  // Audio thread.
  void retirePrevious() { retire(std::exchange(previous_, nullptr)); }
  const Value& getCurrent() const { return current_->value; }

 private:
  struct Node {
    Value value;
    Node* next = nullptr;
  };

  void retire(Node* node) {
    if (node == nullptr) {
      return;
    }
    node->next = retired_.load();
    while (!retired_.compare_exchange_weak(node->next, node)) {
    }
  }

  std::atomic<Node*> pending_{nullptr};
  std::atomic<Node*> retired_{nullptr};
  Node* incoming_ = nullptr;
  Node* current_;
  Node* previous_ = nullptr;
};

}  // namespace sirocco
